from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from alpelo.core.pages import activate_page_language, render_page


@require_safe
def show_legal_page(request: HttpRequest, page_name: str) -> HttpResponse:
    """Each language has its own template, so that a legal text is reviewed as one document."""
    language = activate_page_language(request)
    context = {
        "entity_name": settings.LEGAL_ENTITY_NAME,
        "entity_address": settings.LEGAL_ENTITY_ADDRESS,
        "entity_phone": settings.LEGAL_ENTITY_PHONE,
        "support_email": settings.SUPPORT_EMAIL,
        "policy_version": settings.POLICY_VERSION,
    }
    return render_page(request, f"legal/{language}/{page_name}.html", context)
