{% load i18n record_formats %}{% translate "Period" as period_label %}{% translate "Last dose" as dose_label %}
<section class="card section medicine" id="treatments">
  <h2>{% translate "Current treatments" %}</h2>
  {% if record.current_treatments %}
    <table class="records">
      <thead><tr><th>{% translate "Medicine" %}</th><th class="date-column">{{ period_label }}</th><th class="status-column">{{ dose_label }}</th></tr></thead>
      <tbody>
        {% for entry in record.current_treatments %}
          <tr>
            <td>{% include "reports/parts/treatment.html" %}</td>
            <td data-label="{{ period_label }}">{% include "reports/parts/treatment_period.html" with treatment=entry.treatment %}</td>
            <td data-label="{{ dose_label }}">
              {% with given=entry.given_doses.0 %}
                {% if given %}
                  <strong>{{ given.last_given_at|format_instant }}</strong>
                  <div class="details">{{ given.medicine }}, {{ given.dose }}</div>
                {% else %}
                  <div class="secondary">{% translate "No dose recorded as given" %}</div>
                {% endif %}
              {% endwith %}
              {% if entry.counts.given or entry.counts.skipped or entry.counts.missed %}{% include "reports/parts/dose_history.html" %}{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No current treatments recorded." %}</p>
  {% endif %}
</section>
