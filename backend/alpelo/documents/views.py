from alpelo.documents.models import Document
from alpelo.documents.serializers import DocumentSerializer
from alpelo.documents.services import enforce_document_limit, save_document
from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.sync.writes import HouseholdWrite


class DocumentViewSet(PetRecordViewSet[Document]):
    queryset = Document.objects.all()
    serializer_class = DocumentSerializer

    def enforce_limits(self, write: HouseholdWrite, record: Document) -> None:
        enforce_document_limit(household=write.household, pet=record.pet)

    def save_record(self, write: HouseholdWrite, record: Document) -> None:
        save_document(write=write, document=record)
