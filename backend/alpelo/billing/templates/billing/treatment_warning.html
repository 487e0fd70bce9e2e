{% extends "core/email.html" %}
{% load i18n %}

{% block heading %}{% translate "Some dose reminders have stopped" %}{% endblock %}

{% block content %}
  <p style="margin: 0 0 16px;">{% blocktranslate %}The plan of {{ household_name }} has no room for all its pets. These treatments are still running, but AlPelo no longer reminds anyone of their doses or records them:{% endblocktranslate %}</p>
  {% for treatment in treatments %}
    <p style="margin: 0 0 8px; padding: 12px 16px; border-radius: 12px; background: #FEF2F2; color: #BF1737;"><strong>{{ treatment.pet.name }}</strong>: {{ treatment.medicine }} ({{ treatment.dose }})</p>
  {% endfor %}
  <p style="margin: 16px 0; font-weight: 700;">{% translate "Keep following the vet's instructions, and agree on who gives each dose." %}</p>
  <p style="margin: 0;">{% if is_owner %}{% translate "To bring the reminders back, open AlPelo and choose which pets stay active, or upgrade the plan." %}{% else %}{% blocktranslate %}To bring the reminders back, ask {{ owner_name }} to change the active pets or upgrade the plan.{% endblocktranslate %}{% endif %}</p>
{% endblock %}

{% block footer %}{% translate "Nothing was deleted. Every record can still be read." %}{% endblock %}
