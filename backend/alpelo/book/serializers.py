from rest_framework import serializers

from alpelo.book.contents import Book
from alpelo.stamps.serializers import StampSerializer
from alpelo.vaccines.serializers import VaccineSerializer
from alpelo.weights.serializers import WeightSerializer


class BookSerializer(serializers.Serializer[Book]):
    """The chapters of a pet's book, each oldest first."""

    moments = StampSerializer(many=True, help_text="The milestones and birthdays.")
    vaccines = VaccineSerializer(many=True)
    weights = WeightSerializer(many=True)
