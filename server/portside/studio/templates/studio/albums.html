{% extends "studio/base.html" %}
{% load website %}
{% block title %}Music{% endblock %}
{% block music_tab %}aria-current="page"{% endblock %}

{% block studio_content %}
  <div class="cluster cluster-between">
    <h1>Music</h1>
    <form method="post" action="{% url 'studio:start-album' %}">
      {% csrf_token %}
      <button class="button">{% icon "plus" 18 %}New release</button>
    </form>
  </div>
  {% if items %}
    <ul class="list tile-grid release-grid">
      {% for album, label in items %}
        <li>
          <a class="tile" href="{% url 'studio:album' album.id %}">
            {% artwork album.artwork_key "medium" %}
            <bdi class="tile-title">{{ album.title|default:"Untitled release" }}</bdi>
            <span class="caption">{{ album.tracks.all|length }} track{{ album.tracks.all|pluralize }}{% if album.release_date %} · <span class="number">{{ album.release_date|date:"M j, Y" }}</span>{% endif %}</span>
            <span class="chip {{ label.chip_class }}">{{ label.text }}</span>
          </a>
        </li>
      {% endfor %}
    </ul>
    {% include "website/includes/pagination.html" %}
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="disc-3" title="No music yet" message="Start a release and drop in a single or a whole album." %}
  {% endif %}
{% endblock %}
