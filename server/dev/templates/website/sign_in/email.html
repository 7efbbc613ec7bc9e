{% extends "website/sign_in/email.html" %}
{% block content %}
  {{ block.super }}
  <form method="post" action="/dev/sign-in{% querystring %}" class="stack">
    {% csrf_token %}
    <h2 class="overline text-center">Test logins, development only</h2>
    <div class="cluster cluster-center">
      <button class="button button-outline button-small" name="email" value="paid@example.com">Paid listener</button>
      <button class="button button-outline button-small" name="email" value="free@example.com">Free listener</button>
      <button class="button button-outline button-small" name="email" value="artist@example.com">Artist</button>
      <button class="button button-outline button-small" name="email" value="moderator@example.com">Moderator</button>
    </div>
  </form>
{% endblock %}
