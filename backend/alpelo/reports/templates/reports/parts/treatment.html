{% load i18n record_formats %}{% with treatment=entry.treatment %}
<strong>{{ treatment.medicine }}</strong>
<div>{{ treatment.dose }} · {{ treatment.route|format_label:"route" }}</div>
<div class="details">
  {% blocktranslate trimmed count days=treatment.interval_days %}Every day{% plural %}Every {{ days }} days{% endblocktranslate %}:
  {% for time in treatment.times %}{{ time|format_time }}{% if not forloop.last %}, {% endif %}{% endfor %}
  {% if treatment.time_zone != record.pet.household.time_zone %}({{ treatment.time_zone }}){% endif %}
</div>
{% if treatment.instructions %}<div class="details notes">{{ treatment.instructions }}</div>{% endif %}
{% endwith %}
