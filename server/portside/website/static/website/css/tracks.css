.track {
  position: relative;
  margin-inline: -10px;
  padding-inline: 10px;
  border-radius: var(--radius-input);
}

.track:hover {
  background: color-mix(in srgb, var(--on-surface) 4%, transparent);
}

.track-dragged {
  opacity: 0.4;
}

.track-title,
.track-caption {
  text-overflow: ellipsis;
  white-space: nowrap;
  overflow: hidden;
}

.track-title {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  outline: none;
  text-align: start;
}

/* The title's target covers the whole row, beneath the row's other buttons. */
.track-title::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
}

.track:has(.track-title:focus-visible) {
  outline: 2px solid var(--primary);
}

.track[aria-current] :is(.track-title, .track-number) {
  color: var(--primary);
  font-weight: 600;
}

.track-caption .icon {
  vertical-align: -1px;
}

.track-number {
  flex: none;
  min-width: 22px;
  text-align: center;
}

.track-actions {
  position: relative;
  display: flex;
  margin-right: -10px;
}

.track-actions [aria-pressed='true'] {
  color: var(--primary);
}

.track-actions [aria-pressed='true'] .icon {
  fill: currentColor;
}

.library {
  gap: 24px;
}

.library-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 32px;
}

.search-field {
  position: relative;
  flex: 0 1 23.75rem;
}

.search-field .icon {
  position: absolute;
  top: calc(50% - 10px);
  left: 16px;
  color: var(--on-surface-variant);
  pointer-events: none;
}

.search-field input {
  padding-left: 46px;
  border-radius: var(--radius-pill);
}

.playlist-header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: end;
  gap: 16px 24px;
}

.playlist-header > .artwork {
  grid-row: span 2;
}

.playlist-header h2 {
  font-size: clamp(1.5rem, 4vw, 2.125rem);
  font-weight: 400;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

.playlist-header > .cluster {
  align-self: start;
}

.artwork-mosaic {
  grid-template-columns: 1fr 1fr;
}

.artwork-mosaic img {
  position: static;
}

@media (max-width: 37.5em) {
  .track {
    gap: 12px;
  }

  .track:has(.track-actions) .track-duration {
    display: none;
  }

  .track-actions .icon-button {
    width: 44px;
  }

  .search-field {
    flex-basis: 100%;
  }

  .playlist-header {
    align-items: center;
    column-gap: 16px;
  }

  .playlist-header > .artwork {
    grid-row: auto;
    width: 104px;
  }

  .playlist-header > .cluster {
    grid-column: span 2;
  }
}
