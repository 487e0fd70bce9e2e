from typing import Any

from rest_framework import serializers

from alpelo.files.models import StoredFile


class FileUploadSerializer(serializers.Serializer[Any]):
    household_id = serializers.UUIDField()
    key = serializers.UUIDField()
    # `inspect_upload` refuses an empty file with its own error code.
    file = serializers.FileField(allow_empty_file=True)


class StoredFileSerializer(serializers.ModelSerializer[StoredFile]):
    class Meta:
        model = StoredFile
        fields = ("key", "content_type", "bytes", "pages")
        read_only_fields = fields
