"""Filters that format a record's values in the active language and time zone."""

from collections.abc import Mapping
from datetime import date, datetime, time
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django import template
from django.utils import dateformat, numberformat, timezone
from django.utils.translation import get_language, gettext, ngettext, pgettext

from alpelo.catalog.vaccines import get_vaccine_groups
from alpelo.dewormings.models import Deworming
from alpelo.reports.due_items import DatedRecord, get_vaccine_group
from alpelo.reports.labels import LABELS
from alpelo.vaccines.models import Vaccine

NO_BREAK_SPACE = "\N{NO-BREAK SPACE}"
# Vaccine schedules count a younger animal's age in weeks.
AGE_IN_WEEKS_LIMIT = 20

register = template.Library()


@register.filter
def format_label(code: str, label_group: str) -> str:
    return str(LABELS[label_group][code])


@register.filter
def select_translation(texts: Mapping[str, str]) -> str:
    """Return the active language's entry of a catalog text."""
    return texts["en" if get_language() == "en" else "es"]


@register.filter
def format_vaccine_name(vaccine: Vaccine) -> str:
    group = get_vaccine_groups().get(get_vaccine_group(vaccine))
    return select_translation(group["name"]) if group else vaccine.name


@register.filter
def format_due_title(record: DatedRecord) -> str:
    if isinstance(record, Vaccine):
        return gettext("Vaccine: %(name)s") % {"name": format_vaccine_name(record)}
    if isinstance(record, Deworming):
        return gettext("Deworming: %(product)s") % {"product": record.product}
    return gettext("Check-up: %(reason)s") % {"reason": record.reason}


@register.filter(expects_localtime=True)
def format_date(value: date) -> str:
    return _format_unbroken(value, pgettext("date format", "M j, Y"))


@register.filter
def format_day(value: date) -> str:
    return _format_unbroken(value, pgettext("date format", "M j"))


@register.filter
def format_weekday(value: date) -> str:
    return dateformat.format(value, pgettext("date format", "l, F j"))


@register.filter
def format_time(value: time) -> str:
    return dateformat.time_format(value, f"g:i{NO_BREAK_SPACE}a")


@register.filter
def format_instant(value: datetime) -> str:
    local_value = timezone.localtime(value)
    return f"{format_date(local_value.date())}, {format_time(local_value.time())}"


@register.filter
def format_age(birth_date: date, today: date) -> str:
    day_count = max((today - birth_date).days, 0)
    week_count = day_count // 7
    if week_count == 0:
        return ngettext("%(count)d day", "%(count)d days", day_count) % {"count": day_count}
    if week_count < AGE_IN_WEEKS_LIMIT:
        return ngettext("%(count)d week", "%(count)d weeks", week_count) % {"count": week_count}
    age = relativedelta(today, birth_date)
    years = ngettext("%(count)d year", "%(count)d years", age.years) % {"count": age.years}
    months = ngettext("%(count)d month", "%(count)d months", age.months) % {"count": age.months}
    if age.years and age.months:
        return f"{years} {months}"
    return years if age.years else months


@register.filter
def format_weight(kg: Decimal, reference_kg: Decimal | None = None) -> str:
    """Format `kg` without rounding: in grams if `reference_kg`, by default `kg`, is under 1."""
    amount, unit = (kg * 1000, "g") if (reference_kg or kg) < 1 else (kg, "kg")
    return f"{_format_number(amount.normalize())}{NO_BREAK_SPACE}{unit}"


@register.filter
def format_weight_change(change_kg: Decimal, reference_kg: Decimal) -> str:
    message = gettext("Down %(weight)s") if change_kg < 0 else gettext("Up %(weight)s")
    return message % {"weight": format_weight(abs(change_kg), reference_kg)}


@register.filter
def format_cop(amount: int) -> str:
    return f"${NO_BREAK_SPACE}{_format_number(amount)}"


def _format_unbroken(value: date, date_format: str) -> str:
    return dateformat.format(value, date_format).replace(" ", NO_BREAK_SPACE)


def _format_number(number: Decimal | int) -> str:
    decimal_separator, group_separator = (".", ",") if get_language() == "en" else (",", ".")
    return numberformat.format(
        number, decimal_separator, grouping=3, thousand_sep=group_separator, force_grouping=True
    )
