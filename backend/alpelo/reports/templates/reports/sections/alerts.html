{% load i18n %}
<section class="card alerts{% if pet.allergies or pet.conditions %} has-alerts{% endif %}">
  <div>
    <h2>{% translate "Allergies" %}</h2>
    {% for allergy in pet.allergies %}<span class="alert">{{ allergy }}</span> {% empty %}<p class="empty">{% translate "None recorded" %}</p>{% endfor %}
  </div>
  <div>
    <h2>{% translate "Serious conditions" %}</h2>
    {% for condition in pet.conditions %}<span class="alert">{{ condition }}</span> {% empty %}<p class="empty">{% translate "None recorded" %}</p>{% endfor %}
  </div>
</section>
