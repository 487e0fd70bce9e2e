"""The serializer of every synced record type. A new type is added here."""

from typing import Any

from alpelo.clinics.serializers import ClinicSerializer
from alpelo.dewormings.serializers import DewormingSerializer
from alpelo.documents.serializers import DocumentSerializer
from alpelo.expenses.serializers import ExpenseSerializer
from alpelo.feeding.serializers import FeedingSlotSerializer
from alpelo.households.serializers import HouseholdSerializer, MembershipSerializer
from alpelo.pets.serializers import PetSerializer
from alpelo.stamps.serializers import StampSerializer
from alpelo.sync.serializers import RecordSerializer
from alpelo.treatments.serializers import DoseSerializer, TreatmentSerializer
from alpelo.vaccines.serializers import VaccineSerializer
from alpelo.visits.serializers import VisitSerializer
from alpelo.weights.serializers import WeightSerializer

SERIALIZER_CLASSES: tuple[type[RecordSerializer[Any]], ...] = (
    HouseholdSerializer,
    MembershipSerializer,
    PetSerializer,
    ClinicSerializer,
    VaccineSerializer,
    DewormingSerializer,
    TreatmentSerializer,
    DoseSerializer,
    WeightSerializer,
    VisitSerializer,
    FeedingSlotSerializer,
    DocumentSerializer,
    ExpenseSerializer,
    StampSerializer,
)

RECORD_SERIALIZERS: dict[str, type[RecordSerializer[Any]]] = {
    serializer_class.get_model().record_type: serializer_class
    for serializer_class in SERIALIZER_CLASSES
}
