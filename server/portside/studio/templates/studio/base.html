{% extends "website/base.html" %}
{% load static website %}

{% block head %}
  <link rel="stylesheet" href="{% static 'studio/studio.css' %}">
  <script src="{% static 'studio/unsavedChanges.js' %}"></script>
{% endblock %}

{% block content %}
  {% if artist %}
    <header class="studio-header">
      <div class="studio-identity">
        {% artwork artist.artwork_key "small" True %}
        <p class="stack stack-tight"><span class="overline">Studio</span><bdi class="card-title">{{ artist.name }}</bdi></p>
      </div>
      <nav class="tabs" aria-label="Studio">
        <a href="{% url 'studio:albums' %}" {% block music_tab %}{% endblock %}>Music</a>
        <a href="{% url 'studio:shows' %}" {% block shows_tab %}{% endblock %}>Shows</a>
        <a href="{% url 'studio:crew' %}" {% block crew_tab %}{% endblock %}>Crew</a>
        <a href="{% url 'studio:earnings' %}" {% block earnings_tab %}{% endblock %}>Earnings</a>
        <a href="{% url 'studio:profile' %}" {% block profile_tab %}{% endblock %}>Profile</a>
      </nav>
    </header>
    {% if artist.status == "suspended" %}
      <p class="notice notice-error">{% icon "circle-alert" %}<span>Your profile is suspended, so your music is hidden and transfers wait. To appeal, write to {{ support_email }}.</span></p>
    {% endif %}
  {% endif %}
  {% block studio_content %}{% endblock %}
{% endblock %}
