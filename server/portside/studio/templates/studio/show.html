{% extends "studio/base.html" %}
{% load humanize website %}
{% block title %}{{ show|yesno:"Edit show,List a show" }}{% endblock %}
{% block shows_tab %}aria-current="true"{% endblock %}

{% block studio_content %}
  <h1>{{ show|yesno:"Edit show,List a show" }}</h1>
  <div class="columns">
    <form class="card stack" method="post">
      {% csrf_token %}
      {% if show.cancelled_at %}<p class="notice notice-error">{% icon "circle-alert" %}This show is cancelled, so it can’t be changed.</p>{% endif %}
      <fieldset class="stack"{% if show.cancelled_at %} disabled{% endif %}>
        {{ form }}
        <div class="cluster"><button class="button">{{ show|yesno:"Save show,List this show" }}</button></div>
      </fieldset>
    </form>
    <aside class="stack">
      <div class="card card-accent stack">
        {% if show %}
          <p class="stack stack-tight"><span class="statistic">{{ show.going_count|intcomma }} going</span><span class="muted">{{ show.interested_count|intcomma }} interested</span></p>
          {% if not show.cancelled_at %}<p>If you change the time or the venue, we tell everyone who answered.</p>{% endif %}
          {% if not hides_purchase_links %}<a href="{% url 'website:show' show.id %}">View public page</a>{% endif %}
        {% else %}
          <h2>What happens next</h2>
          <p>We tell the people in that port who play you. The show’s chat opens 7 days before it starts.</p>
        {% endif %}
      </div>
      {% if show and not show.cancelled_at %}
        <form method="post" action="{% url 'studio:cancel-show' show.id %}" data-confirm-title="Cancel this show?" data-confirm-message="We’ll tell everyone who answered. This can’t be undone." data-confirm-action="Cancel the show">
          {% csrf_token %}
          <button class="button button-outline button-danger">Cancel show</button>
        </form>
      {% endif %}
    </aside>
  </div>
  {% include "studio/includes/port_suggestions.html" %}
{% endblock %}
