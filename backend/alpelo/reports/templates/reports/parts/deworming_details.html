{% load i18n record_formats %}<span>{{ deworming.deworming_type|format_label:"deworming_type" }}</span>{% if deworming.batch %}<span>{% translate "Batch" %} {{ deworming.batch }}</span>{% endif %}
