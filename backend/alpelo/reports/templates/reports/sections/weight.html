{% load i18n record_formats %}
<section class="card section weight unsplit" id="weight">
  <h2>{% translate "Weight" %}</h2>
  {% if chart %}
    <dl class="facts figures">
      <div>
        <dt>{{ chart.latest.on|format_date }}</dt>
        <dd>{{ chart.latest.kg|format_weight }}</dd>
      </div>{% if chart.previous %}<div>
        <dt>{% blocktranslate with start=chart.previous.on|format_date %}Since {{ start }}{% endblocktranslate %}</dt>
        <dd>{% if chart.latest_change_kg %}{{ chart.latest_change_kg|format_weight_change:chart.latest.kg }}{% else %}{% translate "No change" %}{% endif %}</dd>
      </div>{% endif %}{% if chart.latest.bcs %}<div>
        <dt>{% translate "Body condition" %}</dt>
        <dd>{{ chart.latest.bcs }}/9</dd>
      </div>{% endif %}
    </dl>
    {% if chart.segments %}{% include "reports/parts/weight_chart.html" %}{% endif %}
  {% else %}
    <p class="empty">{% translate "No weights recorded." %}</p>
  {% endif %}
</section>
