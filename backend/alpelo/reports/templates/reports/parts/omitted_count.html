{% load i18n %}{% if excerpt.omitted_count %}
  <p class="secondary">{% blocktranslate with count=excerpt.omitted_count %}and {{ count }} more{% endblocktranslate %}</p>
{% elif not excerpt.items %}
  <p class="empty">{% translate "Nothing recorded this year." %}</p>
{% endif %}
