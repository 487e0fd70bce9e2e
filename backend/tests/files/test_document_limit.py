import pytest
from rest_framework.test import APIClient

from alpelo.documents.models import Document
from alpelo.pets.models import Pet
from tests.factories import create_pet, create_record
from tests.sync.record_cases import RECORD_CASES

DOCUMENT_CASE = next(case for case in RECORD_CASES if case.record_type == "documents")


@pytest.mark.parametrize(("document_count", "status"), [(4, 201), (5, 403)])
def test_free_plan_allows_five_documents_per_pet(
    user_client: APIClient, pet: Pet, document_count: int, status: int
) -> None:
    create_record(Document, create_pet(pet.household))
    for _ in range(document_count):
        create_record(Document, pet)

    assert user_client.post("/documents", DOCUMENT_CASE.build_body(pet)).status_code == status
