import json
from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import URLPattern, include, path
from django.views.decorators.csrf import csrf_exempt

from config.urls import handler400, handler404, handler500
from dev.e2e import controls
from dev.e2e.mailbox import list_emails
from dev.e2e.process_state import add_setting_overrides

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


def route_control(route: str, control: Callable[..., Any]) -> URLPattern:
    """Serve `control` with the path's and the JSON body's values as its keyword arguments."""

    @csrf_exempt
    def call_control(request: HttpRequest, **path_values: Any) -> HttpResponse:
        return JsonResponse(control(**path_values, **json.loads(request.body or "{}")), safe=False)

    return path(f"e2e/{route}", call_control)


urlpatterns = [
    route_control("reset", controls.reset_server),
    route_control("clock", controls.set_clocks),
    route_control("settings", add_setting_overrides),
    route_control("tasks", controls.run_tasks),
    route_control("commands", controls.run_command),
    route_control("emails", list_emails),
    route_control("users", controls.prepare_user),
    route_control("sessions", controls.sign_in),
    route_control("households/<uuid:household_id>/plan", controls.set_plan),
    route_control("households/<uuid:household_id>/members", controls.join_household),
    path("", include("dev.urls")),
]
