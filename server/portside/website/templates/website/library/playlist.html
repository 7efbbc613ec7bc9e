{% extends "website/library/base.html" %}
{% load track_rows website %}
{% block title %}{{ playlist.name }}{% endblock %}
{% block section %}
  <header class="playlist-header" data-playlist-id="{{ playlist.id }}" data-name="{{ playlist.name }}">
    {% include "website/library/playlist_cover.html" %}
    <div class="page-header">
      <p class="overline">Playlist · {{ summary.track_count }} track{{ summary.track_count|pluralize }}</p>
      <h2><bdi>{{ playlist.name }}</bdi></h2>
    </div>
    <div class="cluster">
      {% if summary.tracks %}{% include "website/player/play_buttons.html" %}{% endif %}
      <button id="rename-playlist" class="icon-button button-outline" data-action="renamePlaylist" aria-label="Rename playlist">{% icon "pencil" %}</button>
      <button id="delete-playlist" class="icon-button button-outline" data-action="deletePlaylist" aria-label="Delete playlist">{% icon "trash-2" %}</button>
    </div>
  </header>
  {% if summary.tracks %}
    {% track_list summary.tracks playlist=playlist %}
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="list-plus" title="This playlist is empty" message="Choose Add to playlist in any track’s menu." action_url="/library/search" action_text="Find music" %}
  {% endif %}
{% endblock %}
