{# Drawn by the track_list tag. #}
{% load website %}
{% icon "heart" as like_icon %}
{% icon "ellipsis-vertical" as menu_icon %}
<ol class="list"{% if playlist_id %} data-playlist-id="{{ playlist_id }}"{% endif %}>
  {% for row in rows %}
    <li class="list-item track" data-track-id="{{ row.id }}" data-title="{{ row.title }}" data-artist-id="{{ row.artist_id }}" data-artist-name="{{ row.artist_name }}" data-album-id="{{ row.album_id }}" data-duration-sec="{{ row.duration_sec }}" data-artwork-url="{{ row.artwork_url }}"{% if row.is_locked %} data-locked{% endif %}{% if playlist_id %} draggable="true"{% endif %}>
      {% if is_numbered %}<span class="track-number caption number">{{ forloop.counter }}</span>{% else %}{{ row.artwork_html }}{% endif %}
      <div class="list-item-text">
        {% if row.is_locked %}
          <a class="list-item-title track-title" href="{% url 'website:crew' row.artist_id %}"><bdi>{{ row.title }}</bdi></a>
          <span class="caption track-caption">{% icon "lock" 13 %} Early for Crew until {{ row.early_crew_until|date:"M j" }}</span>
        {% else %}
          {% if is_signed_in %}
            <button id="play-{{ row.id }}" class="list-item-title track-title" data-action="playTrack" aria-label="Play {{ row.title }}"><bdi>{{ row.title }}</bdi></button>
          {% else %}
            <a class="list-item-title track-title" href="{% url 'website:sign-in' %}?next={{ page_path }}"><bdi>{{ row.title }}</bdi></a>
          {% endif %}
          {% if not is_numbered %}<span class="caption track-caption"><bdi>{{ row.artist_name }}</bdi> · <bdi>{{ row.album_title }}</bdi></span>{% endif %}
        {% endif %}
      </div>
      <span class="track-duration caption number">{{ row.duration_text }}</span>
      {% if is_signed_in %}
        <div class="track-actions">
          <button id="like-{{ row.id }}" class="icon-button" data-action="toggleLike" aria-label="Like {{ row.title }}" aria-pressed="{% if row.is_liked %}true{% else %}false{% endif %}">{{ like_icon }}</button>
          <button id="menu-{{ row.id }}" class="icon-button" data-action="openTrackMenu" aria-label="More for {{ row.title }}" aria-haspopup="dialog">{{ menu_icon }}</button>
        </div>
      {% endif %}
    </li>
  {% endfor %}
</ol>
