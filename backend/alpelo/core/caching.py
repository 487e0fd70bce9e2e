from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin


class DefaultNoStoreMiddleware(MiddlewareMixin):
    """Marks a response no-store unless its view set Cache-Control.

    Otherwise a phone's HTTP client can keep records in a disk cache that outlives sign-out.
    """

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response.headers.setdefault("Cache-Control", "no-store")
        return response
