{% load website %}
{% if summary.artwork_keys|length == 4 %}
  <span class="artwork artwork-medium artwork-mosaic">{% for artwork_key in summary.artwork_keys %}<img src="{{ artwork_key|get_artwork_url:'small' }}" alt="">{% endfor %}</span>
{% else %}
  {% artwork summary.artwork_keys|first "medium" %}
{% endif %}
