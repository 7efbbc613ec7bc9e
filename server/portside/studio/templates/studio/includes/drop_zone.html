{# Takes upload_url and title, and optionally next_url, which limits the choice to one file. #}
{% load static website %}
<form id="upload-form" class="stack" method="post" action="{{ upload_url }}" data-max-file-bytes="{{ max_file_bytes }}" data-next-url="{{ next_url }}">
  {% csrf_token %}
  <label class="drop-zone">
    <span class="list-item-icon">{% icon "upload" %}</span>
    <span class="card-title">{{ title }}</span>
    <span class="caption">FLAC, WAV, AIFF, ALAC, AAC, MP3, Ogg Vorbis or Opus. Up to 1 GB and 3 hours each.</span>
    <input type="file" name="audio" accept="audio/*,.flac,.wav,.aif,.aiff,.m4a,.aac,.mp3,.ogg,.oga,.opus"{% if not next_url %} multiple{% endif %}>
  </label>
  <ul id="upload-list" class="list stack" aria-live="polite"></ul>
</form>
<template id="upload-item">
  <li class="stack stack-tight"><span class="list-item-title"></span><progress value="0"></progress></li>
</template>
<script type="module" src="{% static 'studio/uploader.js' %}"></script>
