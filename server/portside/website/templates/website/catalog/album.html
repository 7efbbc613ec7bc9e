{% extends "website/player/base.html" %}
{% load track_rows website %}
{% block title %}{{ album.title }} by {{ album.artist.name }}{% endblock %}
{% block link_preview %}
  {% include "website/includes/link_preview.html" with title=album.title description="A human-made release by "|add:album.artist.name|add:" on Portside." artwork_key=album.artwork_key %}
{% endblock %}
{% block content %}
  <header class="hero">
    {% include "website/catalog/hero_artwork.html" with artwork_key=album.artwork_key %}
    <div class="hero-text">
      <p class="chip chip-success">{% icon "badge-check" 16 %}Certified human-made</p>
      <h1><bdi>{{ album.title }}</bdi></h1>
      <p><a href="{% url 'website:artist' album.artist_id %}"><bdi>{{ album.artist.name }}</bdi></a>{% if album.release_date %} · <span class="number">{{ album.release_date|date:"M j, Y" }}</span>{% endif %}</p>
      <div class="cluster">
        {% include "website/player/play_buttons.html" %}
        <a class="button button-outline" href="portside://albums/{{ album.id }}">Open in app</a>
      </div>
    </div>
  </header>

  <section id="album-{{ album.id }}" class="stack stack-tight" data-live>
    <h2>{{ tracks|length }} track{{ tracks|pluralize }} <span class="caption">{{ total_seconds|format_listening_time }}</span></h2>
    {% track_list tracks is_numbered=True %}
  </section>
  {% if other_albums %}
    <section class="stack">
      <h2>More by <bdi>{{ album.artist.name }}</bdi></h2>
      {% include "website/includes/album_grid.html" with albums=other_albums show_year=True %}
    </section>
  {% endif %}
{% endblock %}
