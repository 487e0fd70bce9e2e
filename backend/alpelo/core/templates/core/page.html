{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#2E759E">
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "core/logo.svg" %}{% endfilter %}">
  <title>{% block title %}{% endblock %} · AlPelo</title>
  <style>{% include "core/page.css" %}</style>
  {% block head %}{% endblock %}
</head>
<body>
  <header class="page-header">
    <div class="column">
      <nav>
        <span class="brand">{% include "core/logo.svg" %}AlPelo</span>
        {% if language == "es" %}
          <a href="?language=en{% if is_owner_preview %}&amp;preview=1{% endif %}" lang="en">English</a>
        {% else %}
          <a href="?language=es{% if is_owner_preview %}&amp;preview=1{% endif %}" lang="es">Español</a>
        {% endif %}
      </nav>
      {% block header %}{% endblock %}
    </div>
  </header>
  <main class="column">{% block content %}{% endblock %}</main>
  <footer class="page-footer">
    <a href="/legal/privacy?language={{ language }}">{% translate "Privacy" %}</a>
    <a href="/legal/terms?language={{ language }}">{% translate "Terms" %}</a>
    <a href="/legal/delete-account?language={{ language }}">{% translate "Account deletion" %}</a>
  </footer>
</body>
</html>
