{% load website %}
<dialog id="ad-gate" class="dialog" aria-labelledby="ad-gate-title">
  <form method="dialog" class="stack ad-gate">
    <p class="ad-gate-balance"><span class="statistic" data-free-minutes>0</span><span class="overline">min left</span></p>
    <h2 id="ad-gate-title">Keep the music going</h2>
    <p class="muted">Watch one short video for {{ reward_minutes }} more minutes.</p>
    <figure id="ad-player" class="stack" hidden>
      <video id="ad-video" playsinline disablepictureinpicture></video>
      <progress id="ad-progress" value="0" aria-label="Video progress"></progress>
      <figcaption class="caption">Sponsored by <bdi id="ad-sponsor"></bdi></figcaption>
    </figure>
    <p class="notice notice-success">{% icon "hand-coins" %}{{ share_percent }}% of what it earns goes to the artists you play.</p>
    <p id="ad-error" class="field-error" role="alert" hidden></p>
    <button id="ad-start" class="button" type="button">{% icon "play" 18 %}Watch video</button>
    <div class="cluster cluster-center">
      <a class="button button-text" href="{% url 'website:account' %}">Listen without ads</a>
      <button class="button button-text">Not now</button>
    </div>
  </form>
</dialog>
