{% extends "studio/base.html" %}
{% load humanize tz website %}
{% block title %}Shows{% endblock %}
{% block shows_tab %}aria-current="page"{% endblock %}

{% block studio_content %}
  <div class="cluster cluster-between">
    <h1>{{ is_past|yesno:"Past shows,Shows" }}</h1>
    <div class="cluster">
      <a class="button button-text" href="{% url 'studio:shows' %}{% if not is_past %}?past{% endif %}">{{ is_past|yesno:"Upcoming,Past" }}</a>
      <a class="button" href="{% url 'studio:new-show' %}">{% icon "plus" 18 %}List a show</a>
    </div>
  </div>
  {% if page %}
    <ul class="card list list-divided show-list">
      {% for show in page %}
        {% timezone show.port.time_zone %}
          <li class="list-item">
            {% include "website/catalog/date_badge.html" %}
            <div class="list-item-text">
              <p class="cluster cluster-between show-title">
                <a class="list-item-title" href="{% url 'studio:show' show.id %}"><bdi>{{ show.venue_name }}</bdi></a>
                {% if show.hidden %}<span class="chip chip-error">Hidden</span>
                {% elif show.cancelled_at %}<span class="chip chip-error">Cancelled</span>
                {% elif show.port_id != artist.home_port_id %}<span class="chip">On tour</span>{% endif %}
              </p>
              <span class="caption">{{ show.port }} · <span class="number">{{ show.starts_at|date:"D, g:i A" }}</span></span>
              <span class="caption">{{ show.going_count|intcomma }} going · {{ show.interested_count|intcomma }} interested · {{ show.hot_votes|intcomma }}&nbsp;hot&nbsp;vote{{ show.hot_votes|pluralize }}</span>
            </div>
          </li>
        {% endtimezone %}
      {% endfor %}
    </ul>
    {% include "website/includes/pagination.html" %}
  {% elif is_past %}
    {% include "website/includes/empty_state.html" with icon_name="ticket" title="No past shows" message="Shows move here once they have started." %}
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="ticket" title="No shows coming up" message="List one and we’ll tell your listeners there. Away from home, you’re featured in that port for 30 days." %}
  {% endif %}
{% endblock %}
