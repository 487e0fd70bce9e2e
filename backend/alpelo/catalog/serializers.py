from typing import Any

from rest_framework import serializers

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.plans import Feature, Limit, Plan
from alpelo.catalog.species import Species
from alpelo.catalog.stamps import RuleType
from alpelo.catalog.vaccines import PERIOD_UNITS


class LocalizedTextSerializer(serializers.Serializer[Any]):
    es = serializers.CharField()
    en = serializers.CharField()


class PeriodSerializer(serializers.Serializer[Any]):
    amount = serializers.IntegerField()
    unit = serializers.ChoiceField(list(PERIOD_UNITS))


class VaccineGroupSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    species = serializers.ListField(child=serializers.ChoiceField(Species.choices))
    name = LocalizedTextSerializer()
    synonyms = serializers.ListField(child=serializers.CharField())
    is_optional = serializers.BooleanField()


class VaccineScheduleEntrySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    vaccine_group = serializers.CharField()
    is_series = serializers.BooleanField()
    minimum_age = PeriodSerializer()
    interval = PeriodSerializer()


class PlanLimitsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {name: serializers.IntegerField() for name in Limit.values}


class StoreProductSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="The product's id in both stores.")
    period = serializers.ChoiceField(["monthly", "yearly"])


class PlanDefinitionSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(Plan.choices)
    name = LocalizedTextSerializer()
    limits = PlanLimitsSerializer()
    is_vet_link_limit_per_pet = serializers.BooleanField()
    features = serializers.ListField(child=serializers.ChoiceField(Feature.choices))
    products = StoreProductSerializer(many=True)


def create_data_choice_field(key: str, column: str, **options: Any) -> serializers.ChoiceField:
    """Return an enum of the values in use, so that the app's compiler demands each of them."""
    values = {row[column] for row in load_catalog_data()[key]} - {None}
    return serializers.ChoiceField(sorted(values), **options)


class StampRuleSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    type = serializers.ChoiceField(RuleType.choices)
    record_type = create_data_choice_field("stamp_rules", "record_type", allow_null=True)
    field = serializers.CharField()
    values = serializers.ListField(child=serializers.CharField())
    unit = create_data_choice_field("stamp_rules", "unit")
    threshold = serializers.IntegerField()
    hint = LocalizedTextSerializer()


class StampDefinitionSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    rule = serializers.CharField(allow_null=True, help_text="Null for a milestone to be claimed.")
    title = LocalizedTextSerializer()
    frame = create_data_choice_field("stamps", "frame")
    palette = create_data_choice_field("stamps", "palette")
    pattern = create_data_choice_field("stamps", "pattern")
    motif = serializers.CharField(help_text="A glyph name of Material Community Icons.")


class StampSlotsSerializer(serializers.Serializer[Any]):
    species = serializers.ChoiceField(Species.choices)
    codes = serializers.ListField(child=serializers.CharField())


class ThemeSerializer(serializers.Serializer[Any]):
    code = create_data_choice_field("themes", "code")
    name = LocalizedTextSerializer()


class DecorationSerializer(serializers.Serializer[Any]):
    code = create_data_choice_field("decorations", "code")
    name = LocalizedTextSerializer()


class CatalogSerializer(serializers.Serializer[Any]):
    vaccine_groups = VaccineGroupSerializer(many=True)
    vaccine_schedule = VaccineScheduleEntrySerializer(many=True)
    plans = PlanDefinitionSerializer(many=True)
    stamps = StampDefinitionSerializer(many=True)
    stamp_rules = StampRuleSerializer(many=True)
    stamp_slots = StampSlotsSerializer(many=True)
    themes = ThemeSerializer(many=True)
    decorations = DecorationSerializer(many=True)
    launch_gift_ends_at = serializers.DateTimeField()
    policy_version = serializers.CharField()
