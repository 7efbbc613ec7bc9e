{% load website %}
<dialog id="track-menu" class="dialog menu" aria-labelledby="track-menu-title" closedby="any">
  <form method="dialog">
    <header class="menu-header">
      <h2 id="track-menu-title" class="card-title" dir="auto">Track</h2>
      <button class="icon-button" aria-label="Close">{% icon "x" %}</button>
    </header>
    <button class="menu-item" value="addToPlaylist">{% icon "list-plus" %}Add to playlist</button>
    <button class="menu-item" value="moveUp">{% icon "arrow-up" %}Move up</button>
    <button class="menu-item" value="moveDown">{% icon "arrow-down" %}Move down</button>
    <button class="menu-item" value="removeFromPlaylist">{% icon "list-x" %}Remove from this playlist</button>
    <button class="menu-item" value="openArtist">{% icon "mic-vocal" %}Go to artist</button>
    <button class="menu-item" value="openAlbum">{% icon "disc-3" %}Go to album</button>
    <button class="menu-item" value="reportTrack">{% icon "flag" %}Report AI</button>
  </form>
</dialog>

<dialog id="playlist-picker" class="dialog menu" aria-labelledby="playlist-picker-title" closedby="any">
  <form method="dialog">
    <header class="menu-header">
      <h2 id="playlist-picker-title" class="card-title">Add to playlist</h2>
      <button class="icon-button" aria-label="Close">{% icon "x" %}</button>
    </header>
    <button class="menu-item" value="new">{% icon "plus" %}New playlist</button>
    <div id="playlist-options" data-live>
      {% for option in playlist_options %}
        <button id="playlist-option-{{ option.id }}" class="menu-item" value="{{ option.id }}">{% icon "list-music" %}<bdi>{{ option.name }}</bdi></button>
      {% endfor %}
    </div>
  </form>
</dialog>

<dialog id="text-dialog" class="dialog" aria-labelledby="text-dialog-title">
  <form id="text-dialog-form" class="stack">
    <h2 id="text-dialog-title">Playlist</h2>
    <div class="field">
      <label id="text-dialog-label" class="field-label" for="text-dialog-input">Name</label>
      <input id="text-dialog-input" required autocomplete="off" dir="auto" aria-describedby="text-dialog-error">
      <p id="text-dialog-error" class="field-error" role="alert" hidden></p>
    </div>
    <div class="dialog-actions">
      <button id="text-dialog-cancel" class="button button-outline" type="button">Cancel</button>
      <button id="text-dialog-submit" class="button">Save</button>
    </div>
  </form>
</dialog>
