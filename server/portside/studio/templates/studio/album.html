{% extends "studio/base.html" %}
{% load website %}
{% block title %}{{ album.title|default:"New release" }}{% endblock %}
{% block music_tab %}aria-current="true"{% endblock %}

{# CSRF tokens differ in every reply, so they stay outside the live regions. #}
{% block studio_content %}
  <header id="release-header" class="release-header" data-live>
    {% artwork album.artwork_key "medium" %}
    <div class="stack stack-tight">
      <p><span class="chip {{ label.chip_class }}">{{ label.text }}</span></p>
      <h1><bdi>{{ album.title|default:"New release" }}</bdi></h1>
      <p class="muted">
        {{ items|length }} track{{ items|pluralize }}{% if album.release_date %} · <span class="number">{{ album.release_date|date:"F j, Y" }}</span>{% endif %}
      </p>
      {% if is_public and not hides_purchase_links %}<p><a href="{% url 'website:album' album.id %}">View public page</a></p>{% endif %}
    </div>
  </header>

  <div class="columns">
    <section class="stack">
      <h2>Tracks</h2>
      <form method="post">
        {% csrf_token %}
        <div id="release-tracks" class="stack" data-live>{% include "studio/includes/track_list.html" %}</div>
      </form>
      {% url "studio:upload" album.id as upload_url %}
      {% include "studio/includes/drop_zone.html" with title="Drop audio files here, or choose them" %}
    </section>

    <div class="stack">
      <form class="stack" method="post" enctype="multipart/form-data">
        {% csrf_token %}
        <section class="card stack">
          <h2>Details</h2>
          <div id="release-details" class="stack"{% if not details_form.is_bound %} data-live{% endif %}>{{ details_form }}</div>
          <button class="button button-outline" name="action" value="save" formnovalidate>Save details</button>
        </section>
        <section id="release-publishing"{% if not publish_form.is_bound %} data-live{% endif %}>
          {% if has_drafts %}
            <div class="card stack">
              <h2>Publish</h2>
              {{ publish_form }}
              <button class="button" name="action" value="publish">Publish{% if has_published %} the new tracks{% endif %}</button>
            </div>
          {% endif %}
        </section>
      </form>
      {% url "studio:album-status" album.id as status_url %}
      {% if has_published or has_taken_down %}
        {% include "studio/includes/status_actions.html" with subject="release" can_take_down=has_published can_restore=has_taken_down %}
      {% else %}
        {% include "studio/includes/status_actions.html" with subject="draft" can_delete=True %}
      {% endif %}
    </div>
  </div>
{% endblock %}
