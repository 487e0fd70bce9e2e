{% load i18n record_formats %}{% translate "Last given" context "vaccine or deworming" as given_label %}{% translate "Next due" as next_label %}
<section class="card section deworming unsplit" id="dewormings">
  <h2>{% translate "Deworming" %}</h2>
  {% if record.current_dewormings %}
    <table class="records">
      <thead><tr><th>{% translate "Product" %}</th><th class="date-column">{{ given_label }}</th><th class="status-column">{{ next_label }}</th></tr></thead>
      <tbody>
        {% for entry in record.current_dewormings %}
          <tr{% if entry.due_item.due_on < record.today %} class="overdue"{% endif %}>
            <td><strong>{{ entry.record.product }}</strong><div class="details">{% include "reports/parts/deworming_details.html" with deworming=entry.record %}</div></td>
            <td data-label="{{ given_label }}">{{ entry.record.given_on|format_date }}</td>
            <td data-label="{{ next_label }}">{% include "reports/parts/due_date.html" %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No deworming recorded." %}</p>
  {% endif %}
</section>
