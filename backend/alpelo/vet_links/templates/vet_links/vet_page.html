{% extends "reports/record.html" %}{% load i18n record_formats %}

{% block title %}{% translate "Pet health record" %}{% endblock %}

{% block head %}{{ block.super }}{% include "vet_links/metadata.html" %}{% endblock %}

{% block freshness %}
  {% blocktranslate trimmed with now=record.loaded_at|format_instant expiry=expires_at|format_instant %}
    Live record as of {{ now }} · Link valid until {{ expiry }}
  {% endblocktranslate %}
{% endblock %}
