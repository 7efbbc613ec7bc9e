{% load website %}
<div id="session" hidden data-user-id="{{ signed_in_user.id }}" data-csrf-token="{{ csrf_token }}" data-server-time="{{ now.isoformat }}" data-tier="{{ signed_in_user.tier }}" data-free-seconds-left="{{ signed_in_user.free_seconds_left }}"></div>
<div class="bottom-bars">
  <p id="offline-banner" class="snackbar" role="status" hidden>{% icon "cloud-off" %}You’re offline. We’ll catch up when you’re back.</p>
  <div role="status"><p id="snackbar" class="snackbar" hidden></p></div>
  <section id="player" class="player" aria-label="Player" hidden>
    <audio id="player-audio"></audio>
    <span class="artwork artwork-small artwork-round">{% icon "music" %}<img id="player-artwork" alt="" hidden></span>
    <div class="player-track">
      <bdi id="player-title" class="list-item-title"></bdi>
      <bdi id="player-artist" class="caption"></bdi>
    </div>
    <div class="player-controls">
      <button id="player-previous" class="icon-button" aria-label="Previous">{% icon "skip-back" %}</button>
      <button id="player-toggle" class="icon-button player-toggle" aria-label="Play">{% icon "play" %}{% icon "pause" %}</button>
      <button id="player-next" class="icon-button" aria-label="Next">{% icon "skip-forward" %}</button>
    </div>
    <div class="player-timeline">
      <span id="player-position" class="caption number"></span>
      <input id="player-seek" type="range" value="0" aria-label="Position">
      <span id="player-duration" class="caption number"></span>
      <span id="player-free-time" class="chip" hidden><span><span data-free-minutes></span> min left</span></span>
    </div>
    <label class="player-volume">{% icon "volume-2" %}<input id="player-volume" type="range" max="1" step="0.05" value="1" aria-label="Volume"></label>
  </section>
</div>
