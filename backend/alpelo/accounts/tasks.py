import httpx
from celery import shared_task
from celery.schedules import crontab
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from alpelo.accounts.apple_client import exchange_authorization_code, revoke_refresh_token
from alpelo.accounts.models import Identity, Session, SignInCode, SignInNonce
from alpelo.core.scheduling import periodic_task


@shared_task(autoretry_for=(httpx.TransportError,), retry_backoff=10, max_retries=3)
def store_apple_refresh_token(identity_id: int, client_id: str, authorization_code: str) -> None:
    """The retries end within the five minutes for which `authorization_code` is valid."""
    refresh_token = exchange_authorization_code(
        client_id=client_id, authorization_code=authorization_code
    )
    Identity.objects.filter(id=identity_id).update(
        apple_client_id=client_id, apple_refresh_token=refresh_token
    )


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=60, max_retries=5)
def revoke_apple_authorization(client_id: str, refresh_token: str) -> None:
    revoke_refresh_token(client_id=client_id, refresh_token=refresh_token)


@periodic_task(crontab(minute=10))
def purge_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    SignInNonce.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(refreshed_at__lte=now - RefreshToken.lifetime).delete()
