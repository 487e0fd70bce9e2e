{% load record_formats %}
<div class="pet">
  {% if pet.photo_id %}
    <img class="avatar" src="{{ files_path }}{{ pet.photo_id }}" alt="">
  {% else %}
    <span class="avatar" aria-hidden="true">{{ pet.name|first|upper }}</span>
  {% endif %}
  <div class="pet-text">
    <p class="caption">{{ caption }}</p>
    <h1>{{ pet.name }}</h1>
    <p class="pet-facts">
      {{ pet.species|format_label:"species" }}
      {% if pet.breed %}· {{ pet.breed }}{% endif %}
      {% if pet.sex != "unknown" %}· {{ pet.sex|format_label:"sex" }}{% endif %}
      {% if pet.birth_date and age_on %}<span class="age">{% if pet.is_birth_date_estimated %}~{% endif %}{{ pet.birth_date|format_age:age_on }}</span>{% endif %}
    </p>
  </div>
</div>
