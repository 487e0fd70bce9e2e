{% load i18n record_formats %}{% translate "Last given" context "vaccine or deworming" as given_label %}{% translate "Next due" as next_label %}
<section class="card section vaccine" id="vaccines">
  <h2>{% translate "Vaccines" %}</h2>
  {% if record.current_vaccines %}
    <table class="records">
      <thead><tr><th>{% translate "Vaccine" %}</th><th class="date-column">{{ given_label }}</th><th class="status-column">{{ next_label }}</th></tr></thead>
      <tbody>
        {% for entry in record.current_vaccines %}
          <tr{% if entry.due_item.due_on < record.today %} class="overdue"{% endif %}>
            <td><strong>{{ entry.record|format_vaccine_name }}</strong><div class="details">{% include "reports/parts/vaccine_details.html" with vaccine=entry.record %}</div></td>
            <td data-label="{{ given_label }}">{{ entry.record.given_on|format_date }}</td>
            <td data-label="{{ next_label }}">{% include "reports/parts/due_date.html" %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No vaccines recorded." %}</p>
  {% endif %}
  {% if record.unrecorded_groups %}
    <p class="unrecorded">
      <strong>{% translate "Not recorded" %}:</strong>
      {% for group in record.unrecorded_groups %}{{ group.name|select_translation }}{% if group.is_optional %} ({% translate "optional" %}){% endif %}{% if not forloop.last %}, {% endif %}{% endfor %}
    </p>
  {% endif %}
</section>
