{# Takes tracks. is_numbered replaces covers with numbers, and playlist makes rows movable. #}
{% load l10n website %}
{% get_liked_track_ids signed_in_user tracks as liked_track_ids %}
{# Localizing the IDs of each row is slow and changes nothing. #}
{% localize off %}
<ol class="list"{% if playlist %} data-playlist-id="{{ playlist.id }}"{% endif %}>
  {% for track in tracks %}
    {% is_track_locked track crew_artist_ids as is_locked %}
    <li class="list-item track" data-track-id="{{ track.id }}" data-title="{{ track.title }}" data-artist-id="{{ track.artist_id }}" data-artist-name="{{ track.artist.name }}" data-album-id="{{ track.album_id }}" data-duration-sec="{{ track.duration_sec }}" data-artwork-url="{{ track.album.artwork_key|get_artwork_url:'medium' }}"{% if is_locked %} data-locked{% endif %}{% if playlist %} draggable="true"{% endif %}>
      {% if is_numbered %}<span class="track-number caption number">{{ forloop.counter }}</span>{% else %}{% artwork track.album.artwork_key %}{% endif %}
      <div class="list-item-text">
        {% if is_locked %}
          <a class="list-item-title track-title" href="{% url 'website:crew' track.artist_id %}"><bdi>{{ track.title }}</bdi></a>
          <span class="caption track-caption">{% icon "lock" 13 %} Early for Crew until {{ track.early_crew_until|date:"M j" }}</span>
        {% else %}
          {% if signed_in_user %}
            <button id="play-{{ track.id }}" class="list-item-title track-title" data-action="playTrack" aria-label="Play {{ track.title }}"><bdi>{{ track.title }}</bdi></button>
          {% else %}
            <a class="list-item-title track-title" href="{% url 'website:sign-in' %}?next={{ request.path }}"><bdi>{{ track.title }}</bdi></a>
          {% endif %}
          {% if not is_numbered %}<span class="caption track-caption"><bdi>{{ track.artist.name }}</bdi> · <bdi>{{ track.album.title }}</bdi></span>{% endif %}
        {% endif %}
      </div>
      <span class="track-duration caption number">{{ track.duration_sec|format_duration }}</span>
      {% if signed_in_user %}
        <div class="track-actions">
          <button id="like-{{ track.id }}" class="icon-button" data-action="toggleLike" aria-label="Like {{ track.title }}" aria-pressed="{% if track.id in liked_track_ids %}true{% else %}false{% endif %}">{% icon "heart" %}</button>
          <button id="menu-{{ track.id }}" class="icon-button" data-action="openTrackMenu" aria-label="More for {{ track.title }}" aria-haspopup="dialog">{% icon "ellipsis-vertical" %}</button>
        </div>
      {% endif %}
    </li>
  {% endfor %}
</ol>
{% endlocalize %}
