{% load i18n record_formats %}
{% if entry.due_item %}
  <strong class="due-date">{{ entry.due_item.due_on|format_date }}</strong>
  <span class="unbroken">
    {% if entry.due_item.due_on < record.today %}<span class="badge danger">{% translate "Overdue" context "due date" %}</span>{% endif %}
    {% if entry.due_item.is_set_by_vet %}<span class="badge primary">{% translate "Vet's date" %}</span>{% else %}<span class="badge">{% translate "Suggested" %}</span>{% endif %}
  </span>
{% elif entry.record.is_dismissed %}
  <span class="secondary">{% translate "Marked as not needed" %}</span>
{% else %}
  <span class="secondary">{% translate "No date recorded" %}</span>
{% endif %}
