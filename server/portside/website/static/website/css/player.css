.bottom-bars {
  position: fixed;
  inset: auto 10px 14px;
  z-index: 10;
  display: grid;
  justify-items: center;
  gap: 6px;
  pointer-events: none;
}

body:has(.player:not([hidden])) {
  padding-bottom: 7.25rem;
}

.snackbar {
  display: flex;
  gap: 10px;
  padding: 12px 18px;
  border-radius: var(--radius-input);
  background: var(--on-surface);
  color: var(--background);
  font-size: 0.9375rem;
}

.snackbar .icon {
  height: 1lh;
}

.player {
  display: flex;
  align-items: center;
  gap: 0 14px;
  width: min(100%, var(--page-width));
  padding: 8px 24px 8px 8px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-pill);
  background: var(--surface);
  box-shadow: var(--shadow);
  pointer-events: auto;
}

.player-track {
  display: grid;
  flex: 0 1 13.75rem;
  min-width: 0;
  line-height: 1.3;
}

.player-track > * {
  text-overflow: ellipsis;
  white-space: nowrap;
  overflow: hidden;
}

.player-controls {
  display: flex;
}

.player-controls .icon-button {
  color: var(--on-surface);
}

.player-controls .icon {
  fill: currentColor;
}

.player .player-controls .player-toggle,
.player .player-controls .player-toggle:hover {
  background: var(--primary);
  color: var(--on-accent);
}

.player-playing .lucide-play,
.player:not(.player-playing) .lucide-pause {
  display: none;
}

.player-timeline {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
}

.player-volume {
  display: flex;
  flex: 0 0 120px;
  align-items: center;
  gap: 8px;
  margin-left: 16px;
  color: var(--on-surface-variant);
}

.player-volume input {
  min-width: 0;
  color: inherit;
}

.menu {
  padding: 10px;
}

.menu-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-left: 14px;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: var(--touch-target);
  padding: 8px 14px;
  border: 0;
  border-radius: var(--radius-input);
  background: none;
  cursor: pointer;
  font-weight: 500;
  text-align: start;
}

.menu-item:hover,
.menu-item:active {
  background: var(--surface-variant);
}

.menu-item .icon {
  color: var(--on-surface-variant);
}

.ad-gate {
  gap: 12px;
  text-align: center;
}

.ad-gate .notice {
  text-align: start;
}

.ad-gate-balance {
  display: grid;
  place-content: center;
  width: 7.75rem;
  height: 7.75rem;
  margin: 0 auto 4px;
  border: 8px solid var(--divider);
  border-radius: 50%;
}

.ad-gate:has(figure:not([hidden])) > :is(.ad-gate-balance, .muted) {
  display: none;
}

.ad-gate figure {
  gap: 8px;
}

.ad-gate video {
  width: 100%;
  height: 42dvh;
  border-radius: var(--radius-input);
  background: var(--background);
  pointer-events: none;
}

@media (max-width: 53.75em) {
  .player {
    flex-wrap: wrap;
    gap: 0 10px;
    padding: 10px 8px 2px 12px;
    border-radius: 28px;
  }

  .player-track {
    flex: 1 1 0;
  }

  .player-controls .icon-button {
    width: 44px;
    min-height: 44px;
  }

  .player-timeline {
    flex-basis: 100%;
    order: 1;
    padding: 2px 8px 4px 6px;
  }
}

/* In px, so that a desktop with large text keeps it. A phone has its own volume keys. */
@media (max-width: 860px) {
  .player-volume {
    display: none;
  }
}
