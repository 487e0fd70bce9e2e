from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.accounts.deletion import delete_account
from alpelo.accounts.serializers import AccountSerializer, ProfileSerializer, UserSerializer
from alpelo.accounts.services import update_profile
from alpelo.core.validation import validate_body
from alpelo.households.access import get_household_ids


class ProfileView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        user = get_user(request)
        account = {"user": user, "household_ids": get_household_ids(user=user)}
        return Response(AccountSerializer(account).data)

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_body(ProfileSerializer, request, partial=True)
        return Response(UserSerializer(update_profile(user=get_user(request), **changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the account. 409 ownership_transfer_required while it owns a household."""
        delete_account(user=get_user(request))
        return Response(status=204)
