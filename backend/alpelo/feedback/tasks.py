from celery import shared_task
from celery.schedules import crontab
from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone

from alpelo.core.scheduling import periodic_task
from alpelo.feedback.models import Feedback


@periodic_task(crontab(minute="*/15"))
def email_pending_feedback() -> None:
    """Retry after an outage, in one task per message, so that a refused one delays no other."""
    for feedback_id in Feedback.objects.filter(emailed_at=None).values_list("id", flat=True):
        email_feedback.delay(feedback_id)


@shared_task
def email_feedback(feedback_id: int) -> None:
    """Does nothing if the message has been sent or another worker is sending it."""
    with transaction.atomic():
        feedback = (
            Feedback.objects.filter(id=feedback_id, emailed_at=None)
            .select_related("user")
            .select_for_update(of=["self"], skip_locked=True)
            .first()
        )
        if feedback is not None:
            _build_feedback_email(feedback).send()
            feedback.emailed_at = timezone.now()
            feedback.save()


def _build_feedback_email(feedback: Feedback) -> EmailMessage:
    user = feedback.user
    return EmailMessage(
        subject=f"AlPelo feedback #{feedback.id}: {feedback.topic}",
        body=(
            f"From: {user.display_name} <{user.email}>\n"
            f"Language: {user.language}\n"
            f"App: {feedback.app_version} {feedback.platform}\n\n"
            f"{feedback.message}"
        ),
        to=[settings.FEEDBACK_EMAIL],
        reply_to=[user.email],
    )
