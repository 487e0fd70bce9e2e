from django.db import transaction

from alpelo.accounts.models import User
from alpelo.core.rate_limits import consume_rate_limit
from alpelo.feedback.models import Feedback
from alpelo.feedback.tasks import email_pending_feedback


@transaction.atomic
def create_feedback(*, user: User, **fields: str) -> None:
    consume_rate_limit(scope="feedback_per_user", subject=str(user.id))
    Feedback.objects.create(user=user, **fields)
    transaction.on_commit(email_pending_feedback.delay, robust=True)
