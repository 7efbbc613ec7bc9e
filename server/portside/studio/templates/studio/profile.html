{% extends "studio/base.html" %}
{% load website %}
{% block title %}Profile{% endblock %}
{% block profile_tab %}aria-current="page"{% endblock %}

{% block studio_content %}
  <h1>Profile</h1>
  <div class="columns">
    <form class="card stack" method="post" enctype="multipart/form-data">
      {% csrf_token %}
      {{ form }}
      <div class="cluster"><button class="button">Save profile</button></div>
    </form>
    <aside class="card stack profile-preview">
      {% artwork artist.artwork_key "medium" True %}
      <p class="stack stack-tight"><span class="card-title"><bdi>{{ artist.name }}</bdi></span><span class="muted">{{ artist.home_port }}</span></p>
      <p class="chip chip-success">{% icon "badge-check" 16 %}Certified human-made</p>
      {% if not hides_purchase_links %}<a class="button button-outline" href="{% url 'website:artist' artist.id %}">View public page</a>{% endif %}
    </aside>
  </div>
  {% include "studio/includes/port_suggestions.html" %}
{% endblock %}
