{% load i18n record_formats %}{% translate "Not recorded" as missing %}
<section class="card">
  <dl class="facts">
    <div>
      <dt>{% if pet.is_birth_date_estimated %}{% translate "Estimated birth" %}{% else %}{% translate "Date of birth" %}{% endif %}</dt>
      <dd>{% if pet.birth_date %}{{ pet.birth_date|format_date }}{% else %}{{ missing }}{% endif %}</dd>
    </div><div>
      <dt>{% translate "Neutered" %}</dt>
      <dd>{% if pet.is_neutered %}{% translate "Yes" %}{% else %}{{ missing }}{% endif %}</dd>
    </div><div>
      <dt>{% translate "Color" %}</dt>
      <dd>{{ pet.color|default:missing }}</dd>
    </div><div>
      <dt>{% translate "Microchip" %}</dt>
      <dd>{{ pet.microchip_number|default:missing }}</dd>
    </div>
  </dl>
  <p class="source secondary">{% translate "Entered by the family. Not a signed certificate." %}</p>
</section>
