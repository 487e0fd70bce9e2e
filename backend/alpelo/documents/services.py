from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit
from alpelo.documents.models import Document
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync.writes import HouseholdWrite


def enforce_document_limit(*, household: Household, pet: Pet) -> None:
    document_count = Document.objects.filter(pet=pet, deleted_at__isnull=True).count()
    enforce_limit(plan=household.plan, limit=Limit.DOCUMENTS_PER_PET, requested=document_count + 1)


def save_document(*, write: HouseholdWrite, document: Document) -> None:
    document.pages = document.file.pages
    document.bytes = document.file.bytes
    write.save(document)
