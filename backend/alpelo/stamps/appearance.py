"""The themes and decorations. A plan whose limit is N includes the first N of each data file."""

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.launch_gift import is_within_launch_gift
from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit
from alpelo.households.models import Household

LIMIT_BY_FIELD = {"theme": Limit.THEMES, "decoration": Limit.DECORATIONS}


def validate_appearance(*, saved: Household, requested: Household) -> None:
    """Refuse a new choice that is unknown or locked. A saved one stays valid after it locks."""
    for field, limit in LIMIT_BY_FIELD.items():
        code = getattr(requested, field)
        if code in ("", getattr(saved, field)):
            continue
        codes = [row["code"] for row in load_catalog_data()[limit]]
        if code not in codes:
            raise serializers.ValidationError({field: _("Choose one of the available options.")})
        if not is_within_launch_gift(timezone.now()):
            enforce_limit(plan=saved.plan, limit=limit, requested=codes.index(code) + 1)
