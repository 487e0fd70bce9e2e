{% extends "core/email.html" %}{% load i18n record_formats %}

{% block heading %}{{ subject }}{% endblock %}

{% block content %}
  <p style="margin: 0; color: #5B6472;">{% blocktranslate with start=summary.week_start|format_day end=summary.week_end|format_day %}Hi, {{ recipient_name }}. This is your summary for {{ start }} to {{ end }}.{% endblocktranslate %}</p>

  {% if summary.overdue_items %}
    <h2 style="margin: 24px 0 8px; color: #BF1737; font-size: 17px;">{% translate "Overdue" context "email heading" %}</h2>
    {% include "reports/parts/email_due_items.html" with items=summary.overdue_items color="#BF1737" tint="#FEF2F2" %}
  {% endif %}

  <h2 style="margin: 24px 0 8px; font-size: 17px;">{% translate "Due this week" %}</h2>
  {% include "reports/parts/email_due_items.html" with items=summary.upcoming_items color="#225877" tint="#E8F4F8" %}
  {% if not summary.upcoming_items %}<p style="margin: 0; color: #5B6472; font-size: 15px;">{% translate "No vaccine, deworming or check-up is due this week." %}</p>{% endif %}

  <h2 style="margin: 24px 0 8px; font-size: 17px;">{% translate "Last week's doses" %}</h2>
  {% if summary.last_week_doses %}
    <table width="100%" cellpadding="0" cellspacing="0" style="color: #225877; font-size: 15px; text-align: center;">
      <tr style="color: #5B6472; font-size: 13px;">
        <td></td>
        <th scope="col" style="padding: 4px; font-weight: 400;">{% translate "Given" context "doses" %}</th>
        <th scope="col" style="padding: 4px; font-weight: 400;">{% translate "Skipped" context "doses" %}</th>
        <th scope="col" style="padding: 4px; font-weight: 400;">{% translate "Missed" context "doses" %}</th>
      </tr>
      {% for pet, counts in summary.last_week_doses %}
        <tr>
          <th scope="row" style="padding: 8px 0; border-top: 1px solid #E5E7EB; text-align: left; overflow-wrap: anywhere;">{{ pet.name }}</th>
          <td style="border-top: 1px solid #E5E7EB; color: #047857; font-weight: 700;">{{ counts.given }}</td>
          <td style="border-top: 1px solid #E5E7EB;">{{ counts.skipped }}</td>
          <td style="border-top: 1px solid #E5E7EB;{% if counts.missed %} color: #BF1737; font-weight: 700;{% endif %}">{{ counts.missed }}</td>
        </tr>
      {% endfor %}
    </table>
  {% else %}
    <p style="margin: 0; color: #5B6472; font-size: 15px;">{% translate "No doses were scheduled." %}</p>
  {% endif %}

  <p style="margin: 24px 0 0; color: #5B6472; font-size: 13px;">{% translate "Open AlPelo to log what is already done. Suggested dates are a starting point: confirm them with your vet." %}</p>
{% endblock %}

{% block footer %}
  <p style="margin: 0;">
    {% translate "You get this email on Mondays as an owner of this household." %}
    <a href="{{ unsubscribe_url }}" style="color: #2E759E;">{% translate "Turn off the Monday summary" %}</a>
  </p>
{% endblock %}
