{% load i18n record_formats %}
<div class="dose-counts">{% include "reports/parts/dose_counts.html" with counts=entry.counts %}</div>
{% if entry.has_changed_dose %}
  {% for given in entry.given_doses %}
    <div class="details dose-change">
      {% blocktranslate trimmed with medicine=given.medicine dose=given.dose date=given.last_given_at|format_date count count=given.count %}
        {{ count }} dose of {{ medicine }}, {{ dose }}, on {{ date }}
      {% plural %}
        {{ count }} doses of {{ medicine }}, {{ dose }}, until {{ date }}
      {% endblocktranslate %}
    </div>
  {% endfor %}
{% endif %}
