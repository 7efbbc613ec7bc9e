{% load static website %}
<section class="landing-scene">
  <img src="{% static 'website/images/harbor.svg' %}" alt="" width="1120" height="340">
  <div class="landing-section">
    <header class="page-header">
      <p class="overline">Your port</p>
      <h2>Start with the scene on your doorstep</h2>
    </header>
    <ul class="list grid">
      <li>
        {% icon "anchor" 26 %}
        <h3>Local artists first</h3>
        <p>Choose your city in the app. Its artists lead your Home, followed by whoever is touring through.</p>
      </li>
      <li>
        {% icon "ticket" 26 %}
        <h3>Shows you’d go to</h3>
        <p>See when the artists you play are on, RSVP, and meet the crowd in a chat that opens a week before.</p>
      </li>
      <li>
        {% icon "users-round" 26 %}
        <h3>Crews</h3>
        <p>Join an artist’s Crew for early tracks and their board. Their top 1% of listeners get in free.</p>
      </li>
    </ul>
  </div>
</section>
