{% extends "reports/pet_page.html" %}{% load i18n record_formats %}

{% block title %}{{ report.pet.name }} · {% translate "Yearly report" %} {{ report.year }}{% endblock %}

{% block head %}{{ block.super }}<style>{% include "reports/styles/yearly_report.css" %}</style>{% endblock %}

{% block header %}
  {% if report.year == report.today.year %}
    {% blocktranslate asvar caption with date=report.today|format_day %}Yearly report, up to {{ date }}{% endblocktranslate %}
  {% else %}
    {% translate "Yearly report" as caption %}
  {% endif %}
  {% include "reports/parts/pet_heading.html" with pet=report.pet %}
  <div class="year">{{ report.year }}</div>
{% endblock %}

{% block content %}
  <div class="row">
    <div class="tile vaccine"><strong>{{ report.vaccines.total_count }}</strong>{% blocktranslate count count=report.vaccines.total_count %}vaccine{% plural %}vaccines{% endblocktranslate %}</div>
    <div class="tile deworming"><strong>{{ report.deworming_count }}</strong>{% blocktranslate count count=report.deworming_count %}deworming{% plural %}dewormings{% endblocktranslate %}</div>
    <div class="tile visit"><strong>{{ report.visits.total_count }}</strong>{% blocktranslate count count=report.visits.total_count %}vet visit{% plural %}vet visits{% endblocktranslate %}</div>
    <div class="tile medicine"><strong>{{ report.doses.given }}</strong>{% blocktranslate count count=report.doses.given %}dose given{% plural %}doses given{% endblocktranslate %}</div>
  </div>

  <section class="section weight">
    <h2>{% translate "Month by month" %}</h2>
    <table class="months">
      <thead><tr><th></th>{% for month in report.months %}<th>{{ month.first_day|date:"M" }}</th>{% endfor %}</tr></thead>
      <tbody>
        <tr class="vaccine"><th>{% translate "Vaccines" %}</th>{% for month in report.months %}<td>{% if month.vaccine_count %}<span>{{ month.vaccine_count }}</span>{% endif %}</td>{% endfor %}</tr>
        <tr class="deworming"><th>{% translate "Deworming" %}</th>{% for month in report.months %}<td>{% if month.deworming_count %}<span>{{ month.deworming_count }}</span>{% endif %}</td>{% endfor %}</tr>
        <tr class="visit"><th>{% translate "Visits" %}</th>{% for month in report.months %}<td>{% if month.visit_count %}<span>{{ month.visit_count }}</span>{% endif %}</td>{% endfor %}</tr>
      </tbody>
    </table>
  </section>

  <div class="row tall">
    <section class="section weight">
      <h2>{% translate "Weight" %}</h2>
      {% with chart=report.weight_chart %}
        {% if chart %}
          <p class="headline">
            <strong>{{ chart.latest.kg|format_weight }}</strong>
            {% if chart.total_change_kg %}<span class="secondary">{% blocktranslate with change=chart.total_change_kg|format_weight_change:chart.latest.kg date=chart.first.on|format_day %}{{ change }} since {{ date }}{% endblocktranslate %}</span>{% endif %}
          </p>
          {% include "reports/parts/weight_chart.html" %}
        {% else %}
          <p class="empty">{% translate "Nothing recorded this year." %}</p>
        {% endif %}
      {% endwith %}
    </section>
    <section class="section expense">
      <h2>{% translate "Expenses" %}</h2>
      {% if report.expenses %}
        <p class="headline"><strong>{{ report.expense_total|format_cop }}</strong> <span class="secondary">COP</span></p>
        <table class="lines">
          {% for category, amount in report.expenses %}
            <tr>
              <td class="category">{{ category|format_label:"expense_category" }}</td>
              <td><div class="bar" style="width: {% widthratio amount report.expenses.0.1 100 %}%"></div></td>
              <td class="amount">{{ amount|format_cop }}</td>
            </tr>
          {% endfor %}
        </table>
      {% else %}
        <p class="empty">{% translate "Nothing recorded this year." %}</p>
      {% endif %}
    </section>
  </div>

  <div class="row">
    <section class="section vaccine">
      <h2>{% translate "Vaccines" %}</h2>
      <table class="lines">
        {% for vaccine in report.vaccines.items %}
          <tr><td class="day">{{ vaccine.given_on|format_day }}</td><td>{{ vaccine|format_vaccine_name }} <span class="details">{{ vaccine.product }}</span></td></tr>
        {% endfor %}
      </table>
      {% include "reports/parts/omitted_count.html" with excerpt=report.vaccines %}
    </section>
    <section class="section visit">
      <h2>{% translate "Visits" %}</h2>
      <table class="lines">
        {% for visit in report.visits.items %}<tr><td class="day">{{ visit.on|format_day }}</td><td>{{ visit.reason }}</td></tr>{% endfor %}
      </table>
      {% include "reports/parts/omitted_count.html" with excerpt=report.visits %}
    </section>
  </div>

  <div class="row tall">
    <section class="section medicine">
      <h2>{% translate "Treatments" %}</h2>
      {% if report.treatments.items %}<p class="headline">{% include "reports/parts/dose_counts.html" with counts=report.doses %}</p>{% endif %}
      <table class="lines">
        {% for treatment in report.treatments.items %}<tr><td>{{ treatment.medicine }}</td></tr>{% endfor %}
      </table>
      {% include "reports/parts/omitted_count.html" with excerpt=report.treatments %}
    </section>
    <section class="section stamp">
      <h2>{% translate "Stamps earned" %}</h2>
      <table class="lines">
        {% for title in report.stamp_titles.items %}<tr><td><span class="seal"></span>{{ title|select_translation }}</td></tr>{% endfor %}
      </table>
      {% include "reports/parts/omitted_count.html" with excerpt=report.stamp_titles %}
    </section>
  </div>
{% endblock %}
