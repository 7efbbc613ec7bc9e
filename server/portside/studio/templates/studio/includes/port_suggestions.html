{% load static %}
<datalist id="port-suggestions"></datalist>
<script type="module" src="{% static 'studio/portSuggestions.js' %}"></script>
