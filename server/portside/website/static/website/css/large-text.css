/*
 * For a viewport of few characters, as on a phone with enlarged text. An em in a media query
 * follows the browser's font size, so these rules never apply to default text at 320 px.
 * Selectors start with body, so that they outrank the stylesheets that a page adds later.
 */
@media (max-width: 19em) {
  body :is(h1, .hero h1, .landing h1, .statistic, .landing-steps .statistic) {
    font-size: 1.5rem;
  }

  body
    :is(
      h2:not(.overline),
      .landing-section h2,
      .playlist-header h2,
      .wordmark
    ) {
    font-size: 1.25rem;
  }

  body :is(.card-title, h2.card-title, .prose) {
    font-size: 1rem;
  }

  body :is(.button, .icon-button, .chip, .menu-item, .caption) > .icon {
    zoom: 1.4;
  }

  body input:is([type='datetime-local'], [type='file']),
  body ::placeholder {
    font-size: 0.75rem;
  }

  body .landing h1 em {
    white-space: normal;
  }

  body .site-header {
    position: static;
    justify-content: center;
    padding: 5px;
    border-radius: var(--radius-sheet);
  }

  body .site-header nav {
    flex-basis: 100%;
    justify-content: center;
  }

  body .tabs {
    flex-wrap: wrap;
    border-radius: 28px;
  }

  body .list-item {
    flex-wrap: wrap;
    row-gap: 6px;
  }

  body .list-item-text {
    min-width: 6.5rem;
  }

  /* Pictures give their width to the text. */
  body .list-item > .list-item-icon,
  body .track > .artwork {
    display: none;
  }

  body .track {
    flex-wrap: nowrap;
  }

  body .track-title {
    white-space: normal;
  }

  body .list-item > .icon-button {
    margin-left: auto;
  }

  body .list.tile-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  body .table thead {
    display: none;
  }

  body .table tr {
    display: grid;
    padding-block: 12px;
  }

  body .table tr td:is(td, .number) {
    padding: 0;
    text-align: start;
  }

  body .split-ring .overline {
    font-size: 0.625rem;
  }

  body .split-example output {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    width: 100%;
  }

  body .playlist-header {
    display: flex;
    flex-direction: column;
    align-items: start;
  }

  body .player :is(.artwork, #player-duration) {
    display: none;
  }

  body .ad-gate .ad-gate-balance {
    height: auto;
    border: 0;
  }

  body .ad-gate:has(figure:not([hidden])) .notice-success {
    display: none;
  }

  body .dialog:not(.menu) {
    padding: 18px;
  }
}
