{% extends "mail/base.html" %}

{% block heading %}Your sign-in code{% endblock %}

{% block content %}
  <p>Enter it in Portside within {{ lifetime_minutes }} minutes. It works once.</p>
  <p style="margin: 24px 0; padding: 22px 0; border-radius: 12px; background: #E8D4C1; font-size: 36px; font-weight: 600; line-height: 40px; letter-spacing: 8px; text-align: center;">{{ code }}</p>
  <p style="color: #63564B; font-size: 14px; line-height: 21px;">Didn't ask for a code? You can ignore this email. Nobody can sign in without it.</p>
{% endblock %}
