from django.db import transaction

from alpelo.accounts.models import User
from alpelo.core.rate_limits import consume_rate_limit
from alpelo.feedback.models import Feedback
from alpelo.feedback.tasks import email_feedback


@transaction.atomic
def create_feedback(*, user: User, **fields: str) -> None:
    consume_rate_limit(scope="feedback_per_user", subject=str(user.id))
    feedback = Feedback.objects.create(user=user, **fields)
    transaction.on_commit(lambda: email_feedback.delay(feedback.id), robust=True)
