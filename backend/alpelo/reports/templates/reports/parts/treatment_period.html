{% load i18n record_formats %}{% with start=treatment.start|format_date %}
{% if treatment.end %}{{ start }} – {{ treatment.end|format_date }}{% else %}{% blocktranslate %}From {{ start }}{% endblocktranslate %}{% endif %}
{% if treatment.stopped_at %}
  <div class="details">{% blocktranslate with date=treatment.stopped_at|format_date %}Stopped on {{ date }}{% endblocktranslate %}</div>
{% elif treatment.start > record.today %}
  <span class="badge">{% translate "Not started" %}</span>
{% elif not treatment.end %}
  <div class="details">{% translate "No end date" %}</div>
{% endif %}
{% endwith %}
