{% load website %}
<div class="illustration" aria-hidden="true">
  <svg width="180" height="116" viewBox="0 0 180 116">
    <path class="illustration-sun" d="M49 78a48 48 0 1 1 82 0z"/>
    <path class="illustration-horizon" d="M12 78h156M146 24q5-6 10 0q5-6 10 0M18 40q4-5 8 0q4-5 8 0"/>
    <path class="illustration-reflection" d="M58 89h64M68 99h44M80 109h20"/>
  </svg>
  {% icon icon_name 32 %}
</div>
