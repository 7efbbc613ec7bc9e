{% load l10n static website %}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#ECE3D5" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#191511" media="(prefers-color-scheme: dark)">
  <title>{% block title %}{% endblock %} · Portside</title>
  <link rel="icon" href="{% static 'website/images/favicon.svg' %}" type="image/svg+xml">
  <link rel="apple-touch-icon" href="{% static 'website/images/icon.png' %}">
  <link rel="stylesheet" href="{% static 'website/css/tokens.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/base.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/layout.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/buttons.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/forms.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/cards.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/lists.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/money.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/large-text.css' %}">
  <script src="{% static 'website/js/formSubmission.js' %}"></script>
  {% block head %}{% endblock %}
</head>
<body>
{# The site has one locale. Localizing each ID and count is slow and changes nothing. #}
{% localize off %}
  <a class="skip-link button" href="#content">Skip to content</a>
  <header class="site-header">
    <a class="wordmark"{% if not hides_purchase_links %} href="/"{% endif %}>portside</a>
    <nav id="main-navigation" aria-label="Main">
      {% if not hides_purchase_links %}
        <a href="/library"{% if site_section == "library" %} aria-current="page"{% endif %}>{% icon "library" 18 %}Library</a>
      {% endif %}
      <a href="/studio"{% if site_section == "studio" %} aria-current="page"{% endif %}>{% icon "mic-vocal" 18 %}Studio</a>
      {% if not signed_in_user %}
        <a class="site-header-action" href="{% block sign_in_url %}{% url 'website:sign-in' %}{% endblock %}">Sign in</a>
      {% elif not hides_purchase_links %}
        <a href="/account"{% if site_section == "account" %} aria-current="page"{% endif %}>{% icon "circle-user-round" 18 %}Account</a>
      {% endif %}
    </nav>
  </header>

  {# page_class: page-narrow for one form, page-medium for one column. #}
  <main id="content" class="page {% block page_class %}{% endblock %}">
    {% for message in messages %}
      {% if message.level_tag == "error" %}
        <p class="notice notice-error" role="alert">{% icon "circle-alert" %}{{ message }}</p>
      {% elif message.level_tag == "success" %}
        <p class="notice notice-success" role="status">{% icon "circle-check" %}{{ message }}</p>
      {% else %}
        <p class="notice" role="status">{% icon "info" %}{{ message }}</p>
      {% endif %}
    {% endfor %}
    {% block content %}{% endblock %}
  </main>

  <footer class="site-footer">
    <p><span class="wordmark">portside</span> <span class="muted">Human-made music, paid for by the people who play it.</span></p>
    <nav aria-label="Legal">
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/contact">Contact</a>
    </nav>
  </footer>
  {% include "website/includes/confirm_dialog.html" %}
  {% block overlays %}{% endblock %}
{% endlocalize %}
</body>
</html>
