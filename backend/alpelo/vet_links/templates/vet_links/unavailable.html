{% extends "core/page.html" %}{% load i18n %}

{% block title %}{% translate "Pet health record" %}{% endblock %}

{% block head %}{% include "vet_links/metadata.html" %}{% endblock %}

{% block header %}<h1>{% translate "This link is no longer available" %}</h1>{% endblock %}

{% block content %}
  <section class="card">
    <h2>{% translate "Ask the family for a new link" %}</h2>
    <p>{% translate "They can create one in a few seconds: in AlPelo, they open the pet's record and tap Share." %}</p>
    <p class="secondary">{% translate "To protect the pet's data, each link expires on its own and the family can revoke it at any time. If you copied the address, check that it is complete." %}</p>
  </section>
{% endblock %}
