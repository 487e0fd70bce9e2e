from django.urls import path

from alpelo.invites.pages import show_android_app_links, show_invite_page, show_ios_app_links
from alpelo.invites.views import InviteViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("invites", InviteViewSet, basename="invites")

urlpatterns = [
    *router.urls,
    path("invite/<str:token>", show_invite_page, name="invite"),
    path(".well-known/apple-app-site-association", show_ios_app_links),
    path(".well-known/assetlinks.json", show_android_app_links),
]
