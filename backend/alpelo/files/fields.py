from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.files.models import ContentType, StoredFile


class FileKeyField(serializers.UUIDField):
    """The key of a file of the record's household: a PDF if `is_pdf`, otherwise a photo."""

    def __init__(self, *, is_pdf: bool, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.is_pdf = is_pdf

    def to_internal_value(self, data: Any) -> UUID:
        key = super().to_internal_value(data)
        stored_file = StoredFile.objects.filter(
            key=key, household=self.context["household"]
        ).first()
        if stored_file is None:
            raise serializers.ValidationError(_("The file was not uploaded. Attach it again."))
        if (stored_file.content_type == ContentType.PDF) != self.is_pdf:
            raise serializers.ValidationError(
                _("The file must be a PDF.") if self.is_pdf else _("The file must be a photo.")
            )
        return key
