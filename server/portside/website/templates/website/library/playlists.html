{% extends "website/library/base.html" %}
{% load website %}
{% block title %}Playlists{% endblock %}
{% block section %}
  <header class="cluster cluster-between">
    <h2>{% if summaries %}{{ summaries|length }} playlist{{ summaries|pluralize }}{% else %}Playlists{% endif %}</h2>
    <button id="create-playlist" class="button" data-action="createPlaylist">{% icon "plus" 18 %}New playlist</button>
  </header>
  {% if summaries %}
    <ul class="list tile-grid">
      {% for summary in summaries %}
        <li>
          <a id="playlist-{{ summary.playlist.id }}" class="tile" href="{% url 'website:playlist' summary.playlist.id %}">
            {% include "website/library/playlist_cover.html" %}
            <bdi class="tile-title">{{ summary.playlist.name }}</bdi>
            <span class="caption">{{ summary.track_count }} track{{ summary.track_count|pluralize }}</span>
          </a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="list-music" title="No playlists yet" message="Make one for the commute, or for the week before a show." %}
  {% endif %}
{% endblock %}
