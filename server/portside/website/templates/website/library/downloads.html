{% extends "website/library/base.html" %}
{% load website %}
{% block title %}Downloads{% endblock %}
{% block section %}
  {% if page and signed_in_user.tier == "free" %}
    <p class="notice">{% icon "lock" %}<span>These downloads are locked until you <a href="{% url 'website:account' %}">renew the paid tier</a>.</span></p>
  {% endif %}
  {% icon "trash-2" as remove_icon %}
  {% regroup page by device_session_id as devices %}
  {% for device_id, downloads in devices %}
    <section class="stack stack-tight">
      <h2>On <bdi>{{ downloads.0.device_name|default:"an unnamed device" }}</bdi></h2>
      <ul class="list">
        {% for download in downloads %}
          <li class="list-item">
            {% if download.track %}{% artwork download.track.album.artwork_key %}{% else %}{% artwork "" %}{% endif %}
            <div class="list-item-text">
              {% if download.track %}
                <a class="list-item-title" href="/albums/{{ download.track.album.id }}"><bdi>{{ download.track.title }}</bdi></a>
              {% else %}
                <span class="list-item-title muted">Unavailable track</span>
              {% endif %}
              <span class="caption">
                <bdi>{{ download.artist_name }}</bdi> ·
                {% if download.state == "done" %}{{ download.bytes|filesizeformat }}{% elif download.state == "failed" %}<span class="field-error">Download failed</span>{% else %}{{ download.state|capfirst }}{% endif %}
              </span>
            </div>
            <button id="download-{{ download.id }}" class="icon-button" data-action="removeDownload" data-url="/library/downloads/{{ device_id }}/{{ download.track_id }}/remove" aria-label="Remove download of {% if download.track %}{{ download.track.title }}{% else %}an unavailable track{% endif %}">{{ remove_icon }}</button>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% empty %}
    {% if signed_in_user.tier == "free" %}
      {% include "website/includes/empty_state.html" with icon_name="download" title="Downloads need the paid tier" message="Keep music on your phone and play it anywhere. Offline plays still pay your artists." action_url="/account" action_text="See the paid tier" %}
    {% else %}
      {% include "website/includes/empty_state.html" with icon_name="download" title="No downloads yet" message="Download tracks in the app. You can see and remove them here, for each of your devices." %}
    {% endif %}
  {% endfor %}
  {% include "website/includes/pagination.html" %}
{% endblock %}
