{% extends "core/page.html" %}{% load i18n %}

{% block title %}{% blocktranslate with household=invite.household.name %}Join {{ household }}{% endblocktranslate %}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="AlPelo">
  <meta property="og:title" content="{% blocktranslate with household=invite.household.name %}Join {{ household }}{% endblocktranslate %}">
  <meta property="og:description" content="{% translate "Your pets' vaccines, doses and vet visits, shared with the whole household." %}">
  <style>
    .inviter { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; line-height: 1.4; }
    .inviter p { margin: 0; }
    .avatar { display: grid; flex: none; place-items: center; width: 52px; height: 52px; border-radius: 50%; background: var(--tint); font-size: 1.5rem; font-weight: 700; }
    .role { padding: 12px 16px; border-radius: 12px; background: var(--tint); }
    .role strong, .role span { display: block; }
    .steps { margin: 0; padding: 0; list-style: none; counter-reset: step; }
    .steps li { position: relative; padding-left: 40px; counter-increment: step; }
    .steps li + li { margin-top: 16px; }
    .steps li::before { content: counter(step); position: absolute; left: 0; width: 28px; border-radius: 50%; background: var(--tint); font-weight: 700; line-height: 28px; text-align: center; }
    .stores { display: flex; flex-wrap: wrap; gap: 0 8px; }
    .stores .button { flex: 1 0 auto; margin-top: 8px; padding: 10px 12px; }
    .expiry { margin-top: 12px; text-align: center; }
  </style>
{% endblock %}

{% block header %}
  <h1>{% blocktranslate with household=invite.household.name %}Join {{ household }}{% endblocktranslate %}</h1>
  <p>{% translate "Your pets' vaccines, doses and vet visits, shared with the whole household." %}</p>
{% endblock %}

{% block content %}
  <section class="card">
    <div class="inviter">
      <span class="avatar" aria-hidden="true">{{ invite.created_by.display_name|first|upper }}</span>
      <p>{% blocktranslate with inviter=invite.created_by.display_name %}<strong>{{ inviter }}</strong> invited you to help care for their pets.{% endblocktranslate %}</p>
    </div>
    <div class="role">
      {% if invite.role == "owner" %}
        <strong>{% translate "Your role: Owner" %}</strong>
        <span class="secondary">{% translate "You can log records and manage pets, people and the plan." %}</span>
      {% elif invite.role == "recorder" %}
        <strong>{% translate "Your role: Recorder" %}</strong>
        <span class="secondary">{% translate "You can give doses and log vaccines, weight, visits and more." %}</span>
      {% else %}
        <strong>{% translate "Your role: Viewer" %}</strong>
        <span class="secondary">{% translate "You can read the records and get the reminders." %}</span>
      {% endif %}
      {% if invite.membership_ends_at %}
        <span class="secondary">{% blocktranslate with date=invite.membership_ends_at|date:"MONTH_DAY_FORMAT" %}Your access lasts until {{ date }}.{% endblocktranslate %}</span>
      {% endif %}
    </div>
    <a class="button" href="{{ app_url }}">{% translate "Open in AlPelo" %}</a>
    <p class="secondary expiry">{% blocktranslate with date=invite.expires_at|date:"MONTH_DAY_FORMAT" %}For one person. Expires on {{ date }}.{% endblocktranslate %}</p>
  </section>
  <section class="card">
    <h2>{% translate "Don't have AlPelo yet?" %}</h2>
    <ol class="steps">
      <li>
        {% translate "Install it for free." %}
        <div class="stores">
          <a class="button outline" href="{{ store_url_ios }}">App Store</a>
          <a class="button outline" href="{{ store_url_android }}">Google Play</a>
        </div>
      </li>
      <li>{% translate "Come back here and tap “Open in AlPelo”." %}</li>
      <li>{% translate "Sign in and accept the invitation." %}</li>
    </ol>
  </section>
{% endblock %}
