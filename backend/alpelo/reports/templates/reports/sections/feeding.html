{% load i18n record_formats %}
<section class="card section feeding" id="feeding">
  <h2>{% translate "Feeding" %}</h2>
  {% if record.feeding_slots %}
    <table class="records dated compact">
      <tbody>
        {% for slot in record.feeding_slots %}
          <tr><td>{{ slot.time|format_time }}</td><td><strong>{{ slot.food }}</strong> <span class="details">{{ slot.amount }}</span></td></tr>
        {% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No feeding schedule recorded." %}</p>
  {% endif %}
</section>
