<!doctype html>
{# Mail clients drop style sheets and web fonts, so the layout uses tables and inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #ECE3D5; color: #2A221C; font-family: 'Hanken Grotesk', -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 36px 16px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed;">
            <tr>
              <td style="padding: 0 28px 18px; color: #96431B; font-size: 22px; font-weight: 600; letter-spacing: -0.5px;">Portside</td>
            </tr>
            <tr>
              <td style="padding: 32px 28px 16px; border-radius: 16px; background: #F7F0E5; font-size: 16px; line-height: 24px; overflow-wrap: break-word;">
                <h1 style="margin: 0 0 16px; font-size: 28px; font-weight: 400; line-height: 33px; letter-spacing: -0.8px;">{% block heading %}{{ subject }}{% endblock %}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td style="padding: 18px 28px 0; color: #63564B; font-size: 13px; line-height: 20px;">
                Your money goes to the artists you play.<br>
                Questions? Write to <a href="mailto:{{ support_email }}" style="color: #96431B;">{{ support_email }}</a>.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
