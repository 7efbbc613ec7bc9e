{# Takes tracks. is_numbered replaces covers with numbers, and playlist makes rows movable. #}
{% load track_rows website %}
{% list_track_rows tracks signed_in_user crew_artist_ids as rows %}
{% icon "heart" as like_icon %}
{% icon "ellipsis-vertical" as menu_icon %}
<ol class="list"{% if playlist %} data-playlist-id="{{ playlist.id }}"{% endif %}>
  {% for row in rows %}
    <li class="list-item track" data-track-id="{{ row.id }}" data-title="{{ row.title }}" data-artist-id="{{ row.artist_id }}" data-artist-name="{{ row.artist_name }}" data-album-id="{{ row.album_id }}" data-duration-sec="{{ row.duration_sec }}" data-artwork-url="{{ row.artwork_url }}"{% if row.is_locked %} data-locked{% endif %}{% if playlist %} draggable="true"{% endif %}>
      {% if is_numbered %}<span class="track-number caption number">{{ forloop.counter }}</span>{% else %}{{ row.artwork_html }}{% endif %}
      <div class="list-item-text">
        {% if row.is_locked %}
          <a class="list-item-title track-title" href="{% url 'website:crew' row.artist_id %}"><bdi>{{ row.title }}</bdi></a>
          <span class="caption track-caption">{% icon "lock" 13 %} Early for Crew until {{ row.early_crew_until|date:"M j" }}</span>
        {% else %}
          {% if signed_in_user %}
            <button id="play-{{ row.id }}" class="list-item-title track-title" data-action="playTrack" aria-label="Play {{ row.title }}"><bdi>{{ row.title }}</bdi></button>
          {% else %}
            <a class="list-item-title track-title" href="{% url 'website:sign-in' %}?next={{ request.path }}"><bdi>{{ row.title }}</bdi></a>
          {% endif %}
          {% if not is_numbered %}<span class="caption track-caption"><bdi>{{ row.artist_name }}</bdi> · <bdi>{{ row.album_title }}</bdi></span>{% endif %}
        {% endif %}
      </div>
      <span class="track-duration caption number">{{ row.duration_text }}</span>
      {% if signed_in_user %}
        <div class="track-actions">
          <button id="like-{{ row.id }}" class="icon-button" data-action="toggleLike" aria-label="Like {{ row.title }}" aria-pressed="{% if row.is_liked %}true{% else %}false{% endif %}">{{ like_icon }}</button>
          <button id="menu-{{ row.id }}" class="icon-button" data-action="openTrackMenu" aria-label="More for {{ row.title }}" aria-haspopup="dialog">{{ menu_icon }}</button>
        </div>
      {% endif %}
    </li>
  {% endfor %}
</ol>
