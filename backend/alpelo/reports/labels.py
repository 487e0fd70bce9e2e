"""What readers see in place of stored codes."""

from django.utils.translation import pgettext_lazy

LABELS = {
    "scope": {
        "card": pgettext_lazy("scope", "Vaccination card"),
        "summary": pgettext_lazy("scope", "Medical summary"),
        "full": pgettext_lazy("scope", "Full history"),
    },
    "species": {
        "dog": pgettext_lazy("species", "Dog"),
        "cat": pgettext_lazy("species", "Cat"),
        "rabbit": pgettext_lazy("species", "Rabbit"),
        "guinea_pig": pgettext_lazy("species", "Guinea pig"),
        "hamster": pgettext_lazy("species", "Hamster"),
        "bird": pgettext_lazy("species", "Bird"),
        "turtle": pgettext_lazy("species", "Turtle"),
        "fish": pgettext_lazy("species", "Fish"),
        "horse": pgettext_lazy("species", "Horse"),
        "ferret": pgettext_lazy("species", "Ferret"),
        "squirrel": pgettext_lazy("species", "Squirrel"),
        "reptile": pgettext_lazy("species", "Reptile"),
        "other": pgettext_lazy("species", "Other species"),
    },
    "sex": {
        "male": pgettext_lazy("sex", "Male"),
        "female": pgettext_lazy("sex", "Female"),
        "unknown": pgettext_lazy("sex", "Unknown"),
    },
    "deworming_type": {
        "internal": pgettext_lazy("deworming type", "Internal"),
        "external": pgettext_lazy("deworming type", "External"),
        "both": pgettext_lazy("deworming type", "Internal and external"),
    },
    "route": {
        "oral": pgettext_lazy("route", "oral"),
        "topical": pgettext_lazy("route", "topical"),
        "injection": pgettext_lazy("route", "injection"),
        "other": pgettext_lazy("route", "other route"),
    },
    "document_type": {
        "record": pgettext_lazy("document type", "Medical record"),
        "lab": pgettext_lazy("document type", "Lab result"),
        "prescription": pgettext_lazy("document type", "Prescription"),
        "other": pgettext_lazy("document type", "Other"),
    },
    "expense_category": {
        "food": pgettext_lazy("expense category", "Food"),
        "vet": pgettext_lazy("expense category", "Vet"),
        "medicine": pgettext_lazy("expense category", "Medicine"),
        "grooming": pgettext_lazy("expense category", "Grooming"),
        "accessories": pgettext_lazy("expense category", "Accessories"),
        "other": pgettext_lazy("expense category", "Other"),
    },
}
