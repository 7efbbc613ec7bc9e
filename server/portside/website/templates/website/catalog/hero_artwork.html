{# Takes artwork_key and is_round. #}
{% load website %}
{% if artwork_key %}<img class="hero-backdrop" src="{{ artwork_key|get_artwork_url:'small' }}" alt="">{% endif %}
{% artwork artwork_key "medium" is_round %}
