{% extends "core/page.html" %}{% load i18n %}

{% block head %}
  <style>
    {% include "reports/styles/common.css" %}
    @media screen and (max-width: 640px) { {% include "reports/styles/phone.css" %} }
    @media print { {% include "reports/styles/print.css" %} }
    @page { @bottom-left { content: "{% translate "AlPelo · Entered by the family. It does not replace a certificate signed by a vet." %}"; } }
  </style>
{% endblock %}
