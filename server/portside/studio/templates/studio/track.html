{% extends "studio/base.html" %}
{% load website %}
{% block title %}{{ track.title }}{% endblock %}
{% block music_tab %}aria-current="true"{% endblock %}

{% block studio_content %}
  {% url "studio:album" track.album_id as album_url %}
  <header class="page-header">
    <p><span class="chip {{ label.chip_class }}">{{ label.text }}</span></p>
    <h1><bdi>{{ track.title }}</bdi></h1>
    <p class="muted">{{ track.duration_sec|format_duration }} · <a href="{{ album_url }}"><bdi>{{ track.album.title|default:"New release" }}</bdi></a></p>
  </header>
  {% if track.hidden %}
    <p class="notice notice-error">{% icon "circle-alert" %}<span>Moderation has hidden this track. We emailed you the reason. To appeal, write to {{ support_email }}.</span></p>
  {% endif %}
  <div class="columns">
    <form class="card stack" method="post">
      {% csrf_token %}
      {{ form }}
      <div class="cluster"><button class="button">Save track</button></div>
    </form>
    <div class="stack">
      {% url "studio:replace-audio" track.id as upload_url %}
      {% include "studio/includes/drop_zone.html" with title="Replace the audio" next_url=album_url %}
      {% url "studio:track-status" track.id as status_url %}
      {% if track.status == "published" %}
        {% include "studio/includes/status_actions.html" with subject="track" can_take_down=True %}
      {% elif track.status == "takenDown" %}
        {% include "studio/includes/status_actions.html" with subject="track" can_restore=True %}
      {% else %}
        {% include "studio/includes/status_actions.html" with subject="track" can_delete=True %}
      {% endif %}
    </div>
  </div>
{% endblock %}
