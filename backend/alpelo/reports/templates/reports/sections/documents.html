{% load i18n record_formats %}
<section class="card section document" id="documents">
  <h2>{% translate "Documents" %}</h2>
  {% if record.documents %}
    <p class="secondary">{% translate "By the date on which each was saved." %} {% if is_pdf %}{% translate "The files are not part of this PDF." %}{% endif %}</p>
    <table class="records dated">
      <tbody>
        {% for document in record.documents %}
          <tr>
            <td>{{ document.created_at|format_date }}</td>
            <td>
              <strong>{% if is_pdf %}{{ document.title }}{% else %}<a href="{{ files_path }}{{ document.file_id }}">{{ document.title }}</a>{% endif %}</strong>
              <span class="details"><span>{{ document.type|format_label:"document_type" }}</span>{% if document.pages %}<span>{% blocktranslate count count=document.pages %}{{ count }} page{% plural %}{{ count }} pages{% endblocktranslate %}</span>{% endif %}</span>
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% else %}
    <p class="empty">{% translate "No documents saved." %}</p>
  {% endif %}
</section>
