from django.urls import path

from alpelo.accounts.views.profile import ProfileView
from alpelo.accounts.views.sessions import RefreshView, SignOutView

urlpatterns = [
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
]
