{# Takes icon_name, title and message, and optionally action_url and action_text. #}
<div class="empty-state">
  {% include "website/includes/illustration.html" %}
  <p class="card-title">{{ title }}</p>
  <p class="muted">{{ message }}</p>
  {% if action_url %}<a class="button" href="{{ action_url }}">{{ action_text }}</a>{% endif %}
</div>
