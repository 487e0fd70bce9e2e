from typing import Any

from rest_framework import serializers

from alpelo.catalog.plans import Feature, Limit, Plan
from alpelo.catalog.species import Species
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


class PlanDefinitionSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(Plan.choices)
    name = LocalizedTextSerializer()
    limits = PlanLimitsSerializer()
    is_vet_link_limit_per_pet = serializers.BooleanField()
    features = serializers.ListField(child=serializers.ChoiceField(Feature.choices))


class CatalogSerializer(serializers.Serializer[Any]):
    vaccine_groups = VaccineGroupSerializer(many=True)
    vaccine_schedule = VaccineScheduleEntrySerializer(many=True)
    plans = PlanDefinitionSerializer(many=True)
    launch_gift_ends_at = serializers.DateTimeField()
    policy_version = serializers.CharField()
