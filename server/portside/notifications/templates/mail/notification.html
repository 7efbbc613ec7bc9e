{% extends "mail/base.html" %}

{% block content %}
  {{ notification.body|linebreaks }}
  {% if notification.kind == "showChange" %}
    {% include "mail/button.html" with url=public_url|add:"/"|add:notification.link_path label="See the show" %}
    <p style="color: #63564B; font-size: 14px; line-height: 21px;">To stop these emails, turn off show changes in the app's Settings.</p>
  {% endif %}
{% endblock %}
