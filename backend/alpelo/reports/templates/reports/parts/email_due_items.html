{% load record_formats %}
{% for item in items %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-bottom: 8px; table-layout: fixed; overflow-wrap: anywhere;">
    <tr>
      <td style="padding: 10px 14px; border-left: 4px solid {{ color }}; border-radius: 8px; background: {{ tint }}; color: #225877; font-size: 15px;">
        <strong>{{ item.record.pet.name }}</strong> · {{ item.record|format_due_title }}<br>
        <span style="color: {{ color }}; font-size: 14px;">{% include "reports/parts/email_due_date.txt" %}</span>
      </td>
    </tr>
  </table>
{% endfor %}
