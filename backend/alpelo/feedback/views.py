from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.core.validation import validate_body
from alpelo.feedback.serializers import FeedbackSerializer
from alpelo.feedback.services import create_feedback


class FeedbackView(APIView):
    @extend_schema(request=FeedbackSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Stores the message and emails it to the team in the background."""
        create_feedback(user=get_user(request), **validate_body(FeedbackSerializer, request))
        return Response(status=204)
