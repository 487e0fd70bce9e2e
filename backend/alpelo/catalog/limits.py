"""Refuses what a plan does not allow, naming the limit and the lowest plan that lifts it."""

from django.utils.translation import get_language, gettext, gettext_lazy, ngettext_lazy

from alpelo.catalog.plans import Feature, Limit, PlanDefinition, get_plan, get_plans
from alpelo.core.errors import ApiError

LIMIT_DESCRIPTIONS = {
    Limit.ACTIVE_PETS: ngettext_lazy("%(count)d active pet", "%(count)d active pets", "count"),
    Limit.MEMBERS: ngettext_lazy("%(count)d person", "%(count)d people", "count"),
    Limit.DOCUMENTS_PER_PET: ngettext_lazy(
        "%(count)d document per pet", "%(count)d documents per pet", "count"
    ),
    Limit.FILE_MEGABYTES: gettext_lazy("%(count)d MB per file"),
    Limit.CLINICS: ngettext_lazy("%(count)d clinic", "%(count)d clinics", "count"),
    Limit.VET_LINKS: ngettext_lazy(
        "%(count)d active vet link", "%(count)d active vet links", "count"
    ),
    Limit.VET_LINK_DAYS: ngettext_lazy(
        "%(count)d day per vet link", "%(count)d days per vet link", "count"
    ),
    Limit.OWNED_HOUSEHOLDS: ngettext_lazy(
        "%(count)d household of your own", "%(count)d households of your own", "count"
    ),
    Limit.THEMES: ngettext_lazy("%(count)d theme", "%(count)d themes", "count"),
    Limit.DECORATIONS: ngettext_lazy("%(count)d decoration", "%(count)d decorations", "count"),
}

FEATURE_DESCRIPTIONS = {
    Feature.EXPENSE_TOTALS: gettext_lazy("expense totals and charts"),
    Feature.RECORD_PDF: gettext_lazy("the record as a PDF"),
    Feature.BOOK: gettext_lazy("the book"),
    Feature.VET_LINK_SUMMARY: gettext_lazy("vet links with a medical summary"),
    Feature.VET_LINK_FULL: gettext_lazy("vet links with the full history"),
    Feature.WEEKLY_SUMMARY: gettext_lazy("the Monday summary email"),
    Feature.YEARLY_REPORT: gettext_lazy("the yearly report"),
}


def enforce_limit(*, plan: str, limit: Limit, requested: float) -> None:
    """Raise 403 `plan_limit_reached` if `requested`, the total after the change, is too high.

    Count under the household's lock, or parallel requests can pass the limit together.
    """
    current_plan = get_plan(plan)
    allowed = current_plan["limits"][limit]
    if requested <= allowed:
        return
    message = gettext("The %(plan)s plan allows up to %(limit)s.") % {
        "plan": _get_plan_name(current_plan),
        "limit": LIMIT_DESCRIPTIONS[limit] % {"count": allowed},
    }
    required_plan = next((item for item in get_plans() if item["limits"][limit] >= requested), None)
    if required_plan is not None:
        message += " " + gettext("The %(plan)s plan raises that to %(count)d.") % {
            "plan": _get_plan_name(required_plan),
            "count": required_plan["limits"][limit],
        }
    raise _build_error(message, limit, allowed, required_plan)


def require_feature(*, plan: str, feature: Feature) -> None:
    """Raise 403 `plan_limit_reached` if `plan` lacks `feature`."""
    current_plan = get_plan(plan)
    if feature in current_plan["features"]:
        return
    required_plan = next(item for item in get_plans() if feature in item["features"])
    message = gettext(
        "The %(plan)s plan does not include %(feature)s. The %(required_plan)s plan does."
    ) % {
        "plan": _get_plan_name(current_plan),
        "feature": FEATURE_DESCRIPTIONS[feature],
        "required_plan": _get_plan_name(required_plan),
    }
    raise _build_error(message, feature, None, required_plan)


def _get_plan_name(plan: PlanDefinition) -> str:
    return plan["name"]["en" if get_language() == "en" else "es"]


def _build_error(
    message: str, name: Limit | Feature, allowed: int | None, required_plan: PlanDefinition | None
) -> ApiError:
    return ApiError(
        status=403,
        code="plan_limit_reached",
        message=message,
        details={
            "limit_name": name.value,
            "limit": allowed,
            "required_plan": required_plan["code"] if required_plan else None,
        },
    )
