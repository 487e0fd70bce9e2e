from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone
from pytest_django import DjangoCaptureOnCommitCallbacks

from alpelo.documents.models import Document
from alpelo.files.models import StoredFile
from alpelo.files.tasks import clean_up_files
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.vaccines.models import Vaccine
from tests.factories import create_record, create_stored_file, save_record


def create_old_file(household: Household, age_days: int = 31) -> StoredFile:
    return create_stored_file(household, created_at=timezone.now() - timedelta(days=age_days))


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_unreferenced_file_is_kept_for_30_days(
    household: Household,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
    age_days: int,
    is_kept: bool,
) -> None:
    name = str(create_old_file(household, age_days).content)

    with django_capture_on_commit_callbacks(execute=True):
        clean_up_files()

    assert (StoredFile.objects.exists(), default_storage.exists(name)) == (is_kept, is_kept)


def test_referenced_files_are_kept_for_tombstones_too(pet: Pet) -> None:
    save_record(pet, photo=create_old_file(pet.household))
    create_record(Vaccine, pet, sticker=create_old_file(pet.household))
    create_record(Document, pet, file=create_old_file(pet.household), deleted_at=timezone.now())

    clean_up_files()

    assert StoredFile.objects.count() == 3


def test_deleting_a_household_removes_its_files(
    pet: Pet, django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks
) -> None:
    name = str(create_record(Document, pet).file.content)

    with django_capture_on_commit_callbacks(execute=True):
        pet.household.delete()

    assert not default_storage.exists(name)
