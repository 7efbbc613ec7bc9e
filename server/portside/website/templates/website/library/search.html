{% extends "website/library/base.html" %}
{% load track_rows website %}
{% block title %}Search{% endblock %}
{% block section %}
  {% if results.artists %}
    <section class="stack">
      <h2>Artists</h2>
      <ul class="list tile-grid tile-grid-round">
        {% for artist in results.artists %}
          <li>
            <a class="tile" href="/artists/{{ artist.id }}">
              {% artwork artist.artwork_key "medium" is_round=True %}
              <bdi class="tile-title">{{ artist.name }}</bdi>
            </a>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
  {% if results.tracks or recent_tracks %}
    <section class="stack stack-tight">
      <h2>{% if query %}Tracks{% else %}Recently played{% endif %}</h2>
      {% if query %}{% track_list results.tracks %}{% else %}{% track_list recent_tracks %}{% endif %}
    </section>
  {% endif %}
  {% if results.albums %}
    <section class="stack">
      <h2>Albums</h2>
      {% include "website/includes/album_grid.html" with albums=results.albums %}
    </section>
  {% endif %}
  {% if not query and not recent_tracks %}
    {% include "website/includes/empty_state.html" with icon_name="search" title="Search Portside" message="Type an artist, an album or a track in the field above." %}
  {% elif query and not results.artists and not results.tracks and not results.albums %}
    {% include "website/includes/empty_state.html" with icon_name="search-x" title="Nothing found" message="Check the spelling, or try fewer words." %}
  {% endif %}
{% endblock %}
