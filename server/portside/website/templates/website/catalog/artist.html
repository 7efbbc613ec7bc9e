{% extends "website/player/base.html" %}
{% load track_rows tz website %}
{% block title %}{{ artist.name }}{% endblock %}
{% block link_preview %}
  {% include "website/includes/link_preview.html" with title=artist.name description=artist.bio|default:"Human-made music on Portside." artwork_key=artist.artwork_key %}
{% endblock %}
{% block content %}
  <header class="hero">
    {% include "website/catalog/hero_artwork.html" with artwork_key=artist.artwork_key is_round=True %}
    <div class="hero-text">
      <p class="chip chip-success">{% icon "badge-check" 16 %}Certified human-made</p>
      <h1><bdi>{{ artist.name }}</bdi></h1>
      <p>{{ artist.home_port }}</p>
      <div class="cluster">
        {% if profile.tracks %}{% include "website/player/play_buttons.html" %}{% endif %}
        <a class="button button-outline" href="portside://artists/{{ artist.id }}">Open in app</a>
      </div>
    </div>
  </header>

  <div id="artist-{{ artist.id }}" class="columns" data-live>
    <div class="stack stack-loose">
      <section class="stack stack-tight">
        <h2>Tracks</h2>
        {% if profile.tracks %}
          {% track_list profile.tracks %}
        {% else %}
          {% include "website/includes/empty_state.html" with icon_name="music" title="No tracks yet" message="Their first release will appear here." %}
        {% endif %}
      </section>
      {% if profile.albums %}
        <section class="stack">
          <h2>Releases</h2>
          {% include "website/includes/album_grid.html" with albums=profile.albums show_year=True %}
        </section>
      {% endif %}
    </div>
    <div class="stack">
      {% if artist.bio %}
        <section class="card stack">
          <h2 class="card-title">About</h2>
          <p class="multiline muted" dir="auto">{{ artist.bio }}</p>
        </section>
      {% endif %}
      {% if profile.shows %}
        <section class="card stack stack-tight">
          <h2 class="card-title">Upcoming shows</h2>
          <ul class="list list-divided">
            {% for show in profile.shows %}
              {% timezone show.port.time_zone %}
                <li class="list-item">
                  {% include "website/catalog/date_badge.html" %}
                  <div class="list-item-text">
                    <a class="list-item-title" href="{% url 'website:show' show.id %}"><bdi>{{ show.venue_name }}</bdi></a>
                    <span class="caption">{{ show.port.city }} · {% if show.cancelled_at %}<span class="field-error">Cancelled</span>{% else %}{{ show.starts_at|date:"D g:i A" }}{% endif %}</span>
                  </div>
                </li>
              {% endtimezone %}
            {% endfor %}
          </ul>
        </section>
      {% endif %}
      {% if profile.crew_enabled or profile.has_crew and artist.id in crew_artist_ids %}
        <section class="card card-accent stack">
          <h2 class="card-title">{% if artist.id in crew_artist_ids %}You’re in the Crew{% else %}Join the Crew{% endif %}</h2>
          <p class="muted">Early tracks, and a board where the artist posts.</p>
          <a class="button" href="{% url 'website:crew' artist.id %}">{% icon "users-round" 18 %}{% if artist.id in crew_artist_ids %}Manage membership{% else %}See the Crew{% endif %}</a>
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
