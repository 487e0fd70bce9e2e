{% extends "core/page.html" %}{% load i18n %}

{% block title %}{% translate "Invitation not available" %}{% endblock %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block header %}<h1>{% translate "Invitation not available" %}</h1>{% endblock %}

{% block content %}
  <section class="card">
    <p><strong>{{ message }}</strong></p>
    <p class="secondary">{% translate "Each invitation is for one person and lasts up to 7 days. If you already accepted this one, just open AlPelo." %}</p>
  </section>
{% endblock %}
