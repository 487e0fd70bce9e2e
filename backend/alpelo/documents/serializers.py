from alpelo.documents.models import Document
from alpelo.files.fields import FileKeyField
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class DocumentSerializer(PetRecordSerializer[Document]):
    file_key = FileKeyField(source="file_id", is_pdf=True)

    class Meta:
        model = Document
        read_only_fields = ("pages", "bytes")
        fields = (*PET_RECORD_FIELDS, "title", "type", "file_key", *read_only_fields)
