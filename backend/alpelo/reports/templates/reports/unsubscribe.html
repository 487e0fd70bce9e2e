{% extends "core/page.html" %}{% load i18n %}

{% block title %}{% translate "Monday summary" %}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <style>button.button { width: 100%; font: inherit; font-weight: 700; cursor: pointer; }</style>
{% endblock %}

{% block header %}<h1>{% translate "Monday summary" %}</h1>{% endblock %}

{% block content %}
  <section class="card">
    {% if state == "subscribed" %}
      <h2>{% translate "Stop getting this email?" %}</h2>
      <p>{% translate "It stops for all your households. The reminders on your phone stay as they are." %}</p>
      <form method="post"><button class="button">{% translate "Turn off the Monday summary" %}</button></form>
    {% elif state == "unsubscribed" %}
      <h2>{% translate "The Monday summary is off" %}</h2>
      <p>{% translate "You can turn it on again in the app, under Settings." %}</p>
    {% else %}
      <h2>{% translate "This link is not valid" %}</h2>
      <p>{% translate "Open the link in the latest email, or turn the summary off in the app, under Settings." %}</p>
    {% endif %}
  </section>
{% endblock %}
