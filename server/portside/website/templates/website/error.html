{% extends "website/base.html" %}
{% block page_class %}page-narrow{% endblock %}
{% block content %}
  <header class="page-header page-header-centered">
    {% block explanation %}{% endblock %}
  </header>
  <p class="cluster cluster-center">
    {% if not hides_purchase_links %}<a class="button" href="/">Go to the home page</a>{% endif %}
    <a class="button button-outline" href="/contact">Contact us</a>
  </p>
{% endblock %}
