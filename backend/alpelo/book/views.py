from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.book.contents import load_book
from alpelo.book.serializers import BookSerializer
from alpelo.catalog.launch_gift import is_within_launch_gift
from alpelo.catalog.limits import require_feature
from alpelo.catalog.plans import Feature
from alpelo.households.access import get_readable_household
from alpelo.pets.models import Pet
from alpelo.stamps.birthdays import get_reached_age
from alpelo.stamps.models import Stamp
from alpelo.sync.summaries import build_summary_response
from alpelo.vaccines.models import Vaccine
from alpelo.weights.models import Weight


class BookView(APIView):
    @extend_schema(responses={200: BookSerializer, 304: None})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Returns the pet's book. Any role can, if the plan has it or the launch gift applies."""
        pet = get_object_or_404(Pet, id=pk, deleted_at=None)
        household = get_readable_household(user=get_user(request), household_id=pet.household_id)
        if not is_within_launch_gift(timezone.now()):
            require_feature(plan=household.plan, feature=Feature.BOOK)
        age = get_reached_age(pet=pet, household=household)
        return build_summary_response(
            request=request,
            household=household,
            source_models=(Stamp, Vaccine, Weight),
            other_inputs=(pet.species, age),
            build_body=lambda: BookSerializer(load_book(pet=pet, age=age)).data,
        )
