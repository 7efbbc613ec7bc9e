{% load website %}
{% if is_processing %}<span id="processing-marker" hidden></span>{% endif %}
{% for upload in failed_uploads %}
  <p class="notice notice-error upload-failure">
    {% icon "circle-alert" %}<span>{{ upload.error_message }}</span>
    <button class="icon-button" formaction="{% url 'studio:dismiss-upload' upload.upload_id %}" aria-label="Dismiss {{ upload.file_name }}">{% icon "x" %}</button>
  </p>
{% endfor %}
<ol class="list list-divided">
  {% for item in items %}
    {% with track=item.track %}
      <li class="list-item studio-track">
        <span class="caption number">{{ forloop.counter }}</span>
        <div class="list-item-text">
          <a class="list-item-title" href="{% url 'studio:track' track.id %}"><bdi>{{ track.title }}</bdi></a>
          {% if item.is_processing %}
            <span class="caption processing">{% icon "loader-circle" 14 %}{% if item.upload.state == "analyzing" %}Reading the file…{% else %}Encoding…{% endif %}</span>
          {% else %}
            <span class="caption">{{ track.duration_sec|format_duration }} · {{ item.label.text }}</span>
          {% endif %}
          {% if item.is_too_short %}<span class="field-error">This track is under {{ min_counted_seconds }} seconds, so its plays can’t earn.</span>{% endif %}
          {% if item.upload.warning_message %}<span class="field-error">{{ item.upload.warning_message }}</span>{% endif %}
        </div>
        <div class="studio-track-actions">
          <button id="move-up-{{ track.id }}" class="icon-button" formaction="{% url 'studio:move-track' track.id %}" name="direction" value="up" aria-label="Move {{ track.title }} up"{% if forloop.first %} disabled{% endif %}>{% icon "chevron-up" %}</button>
          <button id="move-down-{{ track.id }}" class="icon-button" formaction="{% url 'studio:move-track' track.id %}" name="direction" value="down" aria-label="Move {{ track.title }} down"{% if forloop.last %} disabled{% endif %}>{% icon "chevron-down" %}</button>
          <a class="icon-button" href="{% url 'studio:track' track.id %}" aria-label="Edit {{ track.title }}">{% icon "pencil" 18 %}</a>
        </div>
      </li>
    {% endwith %}
  {% endfor %}
</ol>
