{% load i18n record_formats %}
<div id="history">
  {% if record.past_treatments %}
    {% translate "Period" as period_label %}{% translate "Doses" as doses_label %}
    <section class="card section medicine">
      <h2>{% translate "Past treatments" %}</h2>
      <table class="records">
        <thead><tr><th>{% translate "Medicine" %}</th><th class="date-column">{{ period_label }}</th><th class="status-column">{{ doses_label }}</th></tr></thead>
        <tbody>
          {% for entry in record.past_treatments %}
            <tr>
              <td>{% include "reports/parts/treatment.html" %}</td>
              <td data-label="{{ period_label }}">{% include "reports/parts/treatment_period.html" with treatment=entry.treatment %}</td>
              <td>{% include "reports/parts/dose_history.html" %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}

  {% if record.earlier_vaccines %}
    <section class="card section vaccine">
      <h2>{% translate "Earlier vaccines" %}</h2>
      <table class="records dated compact">
        <tbody>
          {% for vaccine in record.earlier_vaccines %}
            <tr><td>{{ vaccine.given_on|format_date }}</td><td><strong>{{ vaccine|format_vaccine_name }}</strong> <span class="details">{% include "reports/parts/vaccine_details.html" %}</span></td></tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}

  {% if record.earlier_dewormings %}
    <section class="card section deworming">
      <h2>{% translate "Earlier deworming" %}</h2>
      <table class="records dated compact">
        <tbody>
          {% for deworming in record.earlier_dewormings %}
            <tr><td>{{ deworming.given_on|format_date }}</td><td><strong>{{ deworming.product }}</strong> <span class="details">{% include "reports/parts/deworming_details.html" %}</span></td></tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}

  {% if record.weights %}
    <section class="card section weight">
      <h2>{% translate "All weights" %}</h2>
      <p class="secondary">{% translate "Body condition, from 1 to 9, is in parentheses." %}</p>
      {% regroup record.weights by on.year as years %}
      {% for year, weights in years %}
        <h3>{{ year }}</h3>
        <div class="weights">{% for weight in weights %}<span><span class="day">{{ weight.on|format_day }}</span><strong>{{ weight.kg|format_weight }}</strong>{% if weight.bcs %} ({{ weight.bcs }}){% endif %}</span>{% endfor %}</div>
      {% endfor %}
    </section>
  {% endif %}
</div>
