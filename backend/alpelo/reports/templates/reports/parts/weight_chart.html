{% load i18n record_formats %}
<div class="chart" role="img" aria-label="{% blocktranslate with first=chart.first.kg|format_weight latest=chart.latest.kg|format_weight %}Weight chart, from {{ first }} to {{ latest }}{% endblocktranslate %}">
  <div class="plot">
    {% for tick in chart.weight_ticks %}
      <div class="grid-line" style="top: {{ tick.y }}"><span>{{ tick.kg|format_weight:chart.latest.kg }}</span></div>
    {% endfor %}
    <svg stroke="#2E759E" stroke-width="2.5" stroke-linecap="round">
      {% for start, end in chart.segments %}<line x1="{{ start.x }}" y1="{{ start.y }}" x2="{{ end.x }}" y2="{{ end.y }}"/>{% endfor %}
    </svg>
    {% for point in chart.markers %}<span class="marker" style="left: {{ point.x }}; top: {{ point.y }}"></span>{% endfor %}
  </div>
  <div class="date-ticks">{% for date in chart.date_ticks %}<span>{{ date|format_date }}</span>{% endfor %}</div>
</div>
