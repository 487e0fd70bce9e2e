from datetime import timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from alpelo.accounts.models import User
from alpelo.catalog.limits import enforce_limit, require_feature
from alpelo.catalog.plans import Feature, Limit, get_plan
from alpelo.core.link_tokens import generate_link_token, hash_link_token
from alpelo.documents.models import Document
from alpelo.files.models import StoredFile
from alpelo.households.models import Household, Membership
from alpelo.households.reconciliation import reconcile_household
from alpelo.pets.models import Pet
from alpelo.reports.models import RecordScope
from alpelo.sync.writes import HouseholdWrite
from alpelo.vaccines.models import Vaccine
from alpelo.vet_links.models import VetLink

FEATURE_BY_SCOPE: dict[str, Feature] = {
    RecordScope.SUMMARY: Feature.VET_LINK_SUMMARY,
    RecordScope.FULL: Feature.VET_LINK_FULL,
}


def create_vet_link(
    *,
    write: HouseholdWrite,
    creator: User,
    pet: Pet,
    scope: str,
    days: int,
    recipient_name: str = "",
) -> tuple[VetLink, str]:
    """Return the new link and its token, which is not stored."""
    plan = write.household.plan
    if scope in FEATURE_BY_SCOPE:
        require_feature(plan=plan, feature=FEATURE_BY_SCOPE[scope])
    enforce_limit(plan=plan, limit=Limit.VET_LINK_DAYS, requested=days)
    _enforce_link_limit(write.household, pet)
    token = generate_link_token()
    link = VetLink.objects.create(
        pet=pet,
        scope=scope,
        recipient_name=recipient_name,
        token_hash=hash_link_token(token),
        created_by=creator,
        expires_at=timezone.now() + timedelta(days=days),
    )
    return link, token


def find_active_link(*, token: str) -> VetLink | None:
    """Apply the household's due expiry first, which revokes the links of an ended membership."""
    links = VetLink.objects.active().filter(token_hash=hash_link_token(token))
    links = links.select_related("pet__household")
    link = links.first()
    return links.first() if link and reconcile_household(household=link.pet.household) else link


def mark_link_opened(*, link: VetLink) -> None:
    VetLink.objects.filter(id=link.id).update(last_opened_at=timezone.now())


def find_shared_file(*, link: VetLink, key: UUID) -> StoredFile | None:
    """Return the file if the link's page shows it: the photo, a sticker or a document."""
    vaccines = Vaccine.objects.filter(pet=link.pet, deleted_at__isnull=True)
    documents = Document.objects.filter(pet=link.pet, deleted_at__isnull=True)
    is_shared = (
        key == link.pet.photo_id
        or vaccines.filter(sticker=key).exists()
        or (link.scope == RecordScope.FULL and documents.filter(file=key).exists())
    )
    return StoredFile.objects.get(key=key) if is_shared else None


def revoke_orphaned_links(*, write: HouseholdWrite) -> None:
    """Revoke the links of a deleted pet, and those whose creator left and still has the URL."""
    deleted = [record for record in write.changed_records if record.deleted_at]
    pet_ids = [record.id for record in deleted if isinstance(record, Pet)]
    user_ids = [record.user_id for record in deleted if isinstance(record, Membership)]
    if pet_ids or user_ids:
        links = VetLink.objects.filter(pet__household=write.household)
        links.filter(Q(pet__in=pet_ids) | Q(created_by__in=user_ids)).revoke()


def delete_expired_links() -> None:
    VetLink.objects.filter(expires_at__lte=timezone.now()).delete()


def _enforce_link_limit(household: Household, pet: Pet) -> None:
    links = VetLink.objects.active().filter(pet__household=household)
    if get_plan(household.plan)["is_vet_link_limit_per_pet"]:
        links = links.filter(pet=pet)
    enforce_limit(plan=household.plan, limit=Limit.VET_LINKS, requested=links.count() + 1)
