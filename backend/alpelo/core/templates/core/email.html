{% load i18n %}{% get_current_language as language %}<!doctype html>
{# Mail clients need tables and inline styles. Nothing is loaded from a server, so opening is not tracked. #}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #FFF9F1;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; color: #225877; font-family: Prompt, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 16px; line-height: 1.5;">
    <tr>
      <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #2E759E; color: #FFFFFF; font-size: 24px; font-weight: 700;">AlPelo</td>
    </tr>
    <tr>
      <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #FFFFFF;">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3;">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 28px; color: #5B6472; font-size: 13px; text-align: center;">
        {% block footer %}{% endblock %}
        <p style="margin: 8px 0 0;">{% translate "AlPelo · Your pets' health record, shared with your family" %}</p>
      </td>
    </tr>
  </table>
</body>
</html>
