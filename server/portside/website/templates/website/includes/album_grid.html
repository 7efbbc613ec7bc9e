{# Takes albums. With show_year, the caption is the year instead of the artist. #}
{% load website %}
<ul class="list tile-grid">
  {% for album in albums %}
    <li>
      <a class="tile" href="/albums/{{ album.id }}">
        {% artwork album.artwork_key "medium" %}
        <bdi class="tile-title">{{ album.title }}</bdi>
        <bdi class="caption">{% if show_year %}{{ album.release_date|date:"Y" }}{% else %}{{ album.artist.name }}{% endif %}</bdi>
      </a>
    </li>
  {% endfor %}
</ul>
