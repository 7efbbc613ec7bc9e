{% load website %}<span class="artwork artwork-{{ size }}{% if is_round %} artwork-round{% endif %}">{% icon "music" %}{% if url %}<img src="{{ url }}" alt="">{% endif %}</span>
