{# Takes title, description and optionally artwork_key. #}
{% load static website %}
<meta name="description" content="{{ description|truncatechars:200 }}">
<link rel="canonical" href="{{ public_url }}{{ request.path }}">
<meta property="og:site_name" content="Portside">
<meta property="og:type" content="website">
<meta property="og:url" content="{{ public_url }}{{ request.path }}">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description|truncatechars:200 }}">
<meta property="og:image" content="{{ public_url }}{% if artwork_key %}{{ artwork_key|get_artwork_url:'large' }}{% else %}{% static 'website/images/icon.png' %}{% endif %}">
<meta name="twitter:card" content="summary">
