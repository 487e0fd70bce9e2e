import pytest
from django.utils import translation

from alpelo.catalog.limits import enforce_limit, require_feature
from alpelo.catalog.plans import Feature, Limit, Plan, get_limit, has_feature
from alpelo.core.errors import ApiError

# Free, standard, premium.
EXPECTED_LIMITS = {
    Limit.ACTIVE_PETS: (5, 10, 50),
    Limit.MEMBERS: (2, 15, 15),
    Limit.DOCUMENTS_PER_PET: (5, 100, 1000),
    Limit.FILE_MEGABYTES: (10, 10, 25),
    Limit.CLINICS: (1, 10, 30),
    Limit.VET_LINKS: (1, 5, 20),
    Limit.VET_LINK_DAYS: (7, 30, 30),
    Limit.OWNED_HOUSEHOLDS: (1, 1, 3),
    Limit.THEMES: (2, 7, 10),
    Limit.DECORATIONS: (2, 5, 7),
}


def get_refusal(plan: Plan, limit: Limit, requested: int) -> ApiError:
    with pytest.raises(ApiError) as caught:
        enforce_limit(plan=plan, limit=limit, requested=requested)
    return caught.value


@pytest.mark.parametrize("limit", Limit)
def test_plans_have_the_advertised_limits(limit: Limit) -> None:
    assert tuple(get_limit(plan=plan, limit=limit) for plan in Plan) == EXPECTED_LIMITS[limit]


@pytest.mark.parametrize("feature", Feature)
def test_plans_have_the_advertised_features(feature: Feature) -> None:
    expected = [False, feature != Feature.YEARLY_REPORT, True]

    assert [has_feature(plan=plan, feature=feature) for plan in Plan] == expected


@pytest.mark.parametrize("limit", Limit)
def test_first_value_past_a_limit_is_refused(limit: Limit) -> None:
    allowed = EXPECTED_LIMITS[limit][0]
    enforce_limit(plan=Plan.FREE, limit=limit, requested=allowed)

    assert str(allowed) in get_refusal(Plan.FREE, limit, allowed + 1).message


@pytest.mark.parametrize(
    ("plan", "requested", "required_plan"),
    [(Plan.FREE, 6, "standard"), (Plan.FREE, 11, "premium"), (Plan.PREMIUM, 51, None)],
)
def test_refusal_names_the_lowest_sufficient_plan(
    plan: Plan, requested: int, required_plan: str | None
) -> None:
    details = get_refusal(plan, Limit.ACTIVE_PETS, requested).build_body()["details"]

    assert details["required_plan"] == required_plan


def test_limit_message_is_translated() -> None:
    with translation.override("es"):
        message = get_refusal(Plan.FREE, Limit.CLINICS, 2).message

    assert message == (
        "El plan Gratis permite hasta 1 clínica. Con el plan Estándar el límite sube a 10."
    )


def test_missing_feature_names_the_plan_that_has_it() -> None:
    with translation.override("en"), pytest.raises(ApiError) as caught:
        require_feature(plan=Plan.STANDARD, feature=Feature.YEARLY_REPORT)

    assert caught.value.build_body() == {
        "code": "plan_limit_reached",
        "message": "The Standard plan does not include the yearly report. The Premium plan does.",
        "details": {"limit_name": "yearly_report", "limit": None, "required_plan": "premium"},
    }
