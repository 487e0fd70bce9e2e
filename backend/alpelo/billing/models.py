from django.db import models

PURCHASE_ID_MAX_LENGTH = 2000


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(models.TextChoices):
    ACTIVE = "active"
    # A renewal payment failed, and the store still grants access while it retries.
    GRACE = "grace"
    # The store grants no access until a payment succeeds or the subscriber resumes.
    SUSPENDED = "suspended"
    # The first payment has not been made, as with cash.
    PENDING = "pending"
    ENDED = "ended"


ENTITLING_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE)


class SubscriptionQuerySet(models.QuerySet["Subscription"]):
    def open(self) -> "SubscriptionQuerySet":
        """Subscriptions that have neither ended nor been replaced by a later purchase."""
        replacements = Subscription.objects.filter(
            store=models.OuterRef("store"), replaced_purchase_id=models.OuterRef("purchase_id")
        )
        return self.exclude(status=SubscriptionStatus.ENDED).filter(~models.Exists(replacements))


class Subscription(models.Model):
    """What the store last reported about one purchase, and the household that it pays for."""

    store = models.CharField(max_length=8, choices=Store.choices)
    # Apple's original transaction id or Google's purchase token.
    purchase_id = models.CharField(max_length=PURCHASE_ID_MAX_LENGTH)
    # Null once the household is deleted; the purchase can then be restored into another one.
    household = models.ForeignKey(
        "households.Household", models.SET_NULL, null=True, related_name="subscriptions"
    )
    # The household id that the app attached to the purchase, as the store returns it.
    account_token = models.CharField(max_length=64, blank=True)
    replaced_purchase_id = models.CharField(max_length=PURCHASE_ID_MAX_LENGTH, blank=True)
    product_id = models.CharField(max_length=64)
    # The product of the next period, or '' when the subscription will not renew.
    renewal_product_id = models.CharField(max_length=64, blank=True)
    status = models.CharField(max_length=16, choices=SubscriptionStatus.choices)
    expires_at = models.DateTimeField()
    # When the request that returned these values was sent.
    checked_at = models.DateTimeField()

    objects = SubscriptionQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["store", "purchase_id"], name="subscription_unique_purchase"
            ),
        )
        indexes = (models.Index(fields=["replaced_purchase_id"], name="subscription_replaced_idx"),)
