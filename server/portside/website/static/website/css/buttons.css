.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  border: 1px solid transparent;
  border-radius: 1.5rem;
  cursor: pointer;
  text-decoration: none;
  transition: scale 120ms, filter 120ms, background-color 120ms;
}

.button {
  padding: 8px 22px;
  background: var(--primary);
  color: var(--on-accent);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
  overflow-wrap: normal;
  text-align: center;
}

.button .lucide-play {
  fill: currentColor;
}

.button:hover {
  filter: brightness(1.06);
}

.button:active,
.icon-button:active {
  scale: 0.96;
}

.button:disabled,
.icon-button:disabled {
  opacity: 0.45;
  cursor: default;
}

.button-outline {
  border-color: var(--outline);
  background: none;
  color: var(--on-surface);
}

.button-tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button-text {
  padding-inline: 14px;
  background: none;
  color: var(--primary);
}

.button-danger {
  background: var(--error);
}

.button-danger:is(.button-outline, .button-text) {
  background: none;
  color: var(--error);
}

.button-small {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

.icon-button {
  flex: none;
  width: var(--touch-target);
  padding: 0;
  background: none;
  color: var(--on-surface-variant);
}

:is(.button-outline, .button-text, .icon-button):not(:disabled):hover {
  background: var(--surface-variant);
  filter: none;
}

.button[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

.button[aria-busy='true'] .icon {
  display: none;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

/* A segmented row of links. The current one has aria-current. */
.tabs {
  display: flex;
  max-width: 100%;
  padding: 4px;
  border-radius: var(--radius-pill);
  background: var(--surface-variant);
  overflow-x: auto;
  scrollbar-width: none;
}

.tabs a {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: clamp(10px, 2.5vw, 20px);
  border-radius: var(--radius-pill);
  outline-offset: -2px;
  color: var(--on-surface);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a[aria-current] {
  background: var(--selected-tab);
  font-weight: 600;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 11px;
  border-radius: 1rem;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: normal;
}

.list-item > .chip,
.player .chip {
  flex: none;
}

.chip-success {
  background: var(--secondary-container);
  color: var(--secondary);
}

.chip-neutral {
  background: var(--surface-variant);
  color: var(--on-surface);
}

.chip-error {
  background: color-mix(in srgb, var(--error) 10%, var(--surface));
  color: var(--error);
}
