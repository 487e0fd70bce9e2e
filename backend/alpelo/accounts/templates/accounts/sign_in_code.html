{% extends "core/email.html" %}
{% load i18n %}

{% block heading %}{% translate "Your sign-in code" %}{% endblock %}

{% block content %}
  <p style="margin: 0 0 20px;">{% translate "Enter this code in the app to sign in:" %}</p>
  <p style="margin: 0 0 20px; padding: 16px; border-radius: 12px; background: #E8F4F8; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ code }}</p>
  <p style="margin: 0;">{% blocktranslate %}It expires in {{ minute_count }} minutes and works once. Do not share it with anyone.{% endblocktranslate %}</p>
{% endblock %}

{% block footer %}{% translate "If you did not ask for this code, you can ignore this email." %}{% endblock %}
