{% extends "core/page.html" %}{% load i18n %}

{% block title %}{% translate "Pet health record" %}{% endblock %}

{% block head %}{% include "vet_links/metadata.html" %}{% endblock %}

{% block header %}<h1>{% translate "Pet health record" %}</h1>{% endblock %}

{% block content %}
  <section class="card"><p>{% translate "Open this link in a browser to read the record." %}</p></section>
{% endblock %}
