{% extends "reports/pet_page.html" %}{% load i18n record_formats %}

{% block title %}{{ record.pet.name }} · {{ record.scope|format_label:"scope" }}{% endblock %}

{% block header %}
  {% include "reports/parts/pet_heading.html" with pet=record.pet caption=record.scope|format_label:"scope" age_on=record.today %}
{% endblock %}

{% block content %}
  {% include "reports/sections/alerts.html" with pet=record.pet %}
  {% include "reports/sections/identity.html" with pet=record.pet %}
  {% if record.includes_summary %}
    {% include "reports/sections/contents.html" %}
    {% include "reports/sections/treatments.html" %}
  {% endif %}
  {% include "reports/sections/vaccines.html" %}
  {% include "reports/sections/dewormings.html" %}
  {% if record.includes_summary %}
    {% include "reports/sections/weight.html" with chart=record.weight_chart %}
    {% include "reports/sections/visits.html" %}
  {% endif %}
  {% if record.is_full %}
    {% include "reports/sections/feeding.html" %}
    {% include "reports/sections/documents.html" %}
  {% endif %}
  {% if record.has_history %}{% include "reports/sections/history.html" %}{% endif %}

  <section class="card tinted about">
    <p><strong>{% translate "The family entered this data. It does not replace a certificate signed by a vet." %}</strong></p>
    <p class="secondary">{% translate "A suggested date comes from the app's general schedule or from the family. A vet's date is one that the family reports a vet gave them. AlPelo does not diagnose, prescribe or calculate doses." %}</p>
    <p class="secondary">
      {% block freshness %}{% blocktranslate with now=record.loaded_at|format_instant %}Record as of {{ now }}{% endblocktranslate %}{% endblock %}
      · {% blocktranslate with time_zone=record.pet.household.time_zone %}Time zone: {{ time_zone }}{% endblocktranslate %}
    </p>
  </section>
{% endblock %}
