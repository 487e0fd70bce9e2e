{% load i18n %}
<nav class="contents screen-only" aria-label="{% translate "Sections" %}">
  <a href="#treatments">{% translate "Treatments" %}</a>
  <a href="#vaccines">{% translate "Vaccines" %}</a>
  <a href="#dewormings">{% translate "Deworming" %}</a>
  <a href="#weight">{% translate "Weight" %}</a>
  <a href="#visits">{% translate "Visits" %}</a>
  {% if record.is_full %}
    <a href="#feeding">{% translate "Feeding" %}</a>
    <a href="#documents">{% translate "Documents" %}</a>
  {% endif %}
  {% if record.has_history %}<a href="#history">{% translate "History" %}</a>{% endif %}
</nav>
