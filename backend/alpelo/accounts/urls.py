from django.urls import path

from alpelo.accounts.views.apple_callback import forward_apple_callback
from alpelo.accounts.views.profile import ProfileView
from alpelo.accounts.views.sessions import RefreshView, SignOutView
from alpelo.accounts.views.sign_in import (
    AppleSignInView,
    CodeSignInView,
    GoogleSignInView,
    NonceView,
    SignInCodeView,
)

urlpatterns = [
    path("auth/code", SignInCodeView.as_view()),
    path("auth/verify", CodeSignInView.as_view()),
    path("auth/nonce", NonceView.as_view()),
    path("auth/apple", AppleSignInView.as_view()),
    path("auth/apple/callback", forward_apple_callback, name="apple_callback"),
    path("auth/google", GoogleSignInView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
]
