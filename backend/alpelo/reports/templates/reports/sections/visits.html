{% load i18n record_formats %}
<section class="card section visit" id="visits">
  <h2>{% if record.is_full %}{% translate "Visits" %}{% else %}{% translate "Latest visits" %}{% endif %}</h2>
  {% if record.visits %}
    <table class="records dated">
      <tbody>
        {% for entry in record.visits %}{% with visit=entry.record %}
          <tr{% if entry.due_item.due_on < record.today %} class="overdue"{% endif %}>
            <td>{{ visit.on|format_date }}</td>
            <td>
              <strong>{{ visit.reason }}</strong>
              {% if visit.clinic_name %}<span class="details">{{ visit.clinic_name }}</span>{% endif %}
              {% if visit.notes %}<div class="notes">{{ visit.notes }}</div>{% endif %}
              {% if visit.next_on and not visit.is_checkup_completed %}
                <div><span class="secondary">{% translate "Next check-up" %}:</span> {% include "reports/parts/due_date.html" %}</div>
              {% endif %}
            </td>
          </tr>
        {% endwith %}{% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No visits recorded." %}</p>
  {% endif %}
</section>
