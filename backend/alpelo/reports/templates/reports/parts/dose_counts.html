{% load i18n %}
<span class="badge{% if counts.given %} success{% endif %}">{% blocktranslate count count=counts.given %}{{ count }} given{% plural %}{{ count }} given{% endblocktranslate %}</span>
<span class="badge">{% blocktranslate count count=counts.skipped %}{{ count }} skipped{% plural %}{{ count }} skipped{% endblocktranslate %}</span>
<span class="badge{% if counts.missed %} warning{% endif %}">{% blocktranslate count count=counts.missed %}{{ count }} missed{% plural %}{{ count }} missed{% endblocktranslate %}</span>
