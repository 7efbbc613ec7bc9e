{# Takes page, a Django Page. #}
{% if page.has_other_pages %}
  <nav class="cluster cluster-center" aria-label="Pages">
    {% if page.has_previous %}<a class="button button-outline button-small" href="{% querystring page=page.previous_page_number %}{{ fragment }}">Newer</a>{% endif %}
    <span class="caption">Page {{ page.number }} of {{ page.paginator.num_pages }}</span>
    {% if page.has_next %}<a class="button button-outline button-small" href="{% querystring page=page.next_page_number %}{{ fragment }}">Older</a>{% endif %}
  </nav>
{% endif %}
