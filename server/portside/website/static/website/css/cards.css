.card {
  min-width: 0;
  padding: clamp(18px, 3vw, 24px);
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card-accent {
  background: var(--primary-container);
}

.card-money {
  background: var(--secondary-container);
}

.statistic {
  font-size: clamp(1.875rem, 4vw, 2.5rem);
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

p:not(.stack) > .statistic:has(+ .muted) {
  margin-right: 4px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-input);
  background: var(--primary-container);
  font-size: 0.9375rem;
}

.notice > .icon {
  height: 1lh;
}

.notice a {
  color: inherit;
}

.notice-success {
  background: var(--secondary-container);
  color: var(--secondary);
}

.notice-error {
  background: color-mix(in srgb, var(--error) 10%, var(--surface));
  color: var(--error);
}

.artwork {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: var(--radius-artwork);
  background: var(--primary-container);
  color: var(--primary);
  overflow: hidden;
}

.artwork .icon {
  width: 40%;
  height: 40%;
}

.artwork img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.artwork-small {
  width: 48px;
}

.artwork-medium {
  width: 160px;
  max-width: 100%;
}

.artwork-large {
  width: 100%;
}

.artwork-round {
  border-radius: 50%;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 40px 16px;
  text-align: center;
}

.empty-state .muted {
  max-width: 21.25rem;
}

.empty-state .button {
  margin-top: 14px;
}

.illustration {
  position: relative;
  height: 116px;
  margin-bottom: 12px;
  color: var(--primary);
  fill: none;
  stroke-linecap: round;
}

.illustration .icon {
  position: absolute;
  top: 31px;
  left: calc(50% - 16px);
}

.illustration-sun {
  fill: var(--primary-container);
}

.illustration-horizon {
  stroke: var(--on-surface-variant);
  stroke-width: 1.6;
}

.illustration-reflection {
  stroke: var(--primary);
  stroke-width: 3;
  opacity: 0.55;
}

.dialog {
  width: min(100% - 32px, 27.5rem);
  max-width: none;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-sheet);
  background: var(--surface);
  box-shadow: var(--shadow);
  color: inherit;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 4px;
}

.dialog-actions > * {
  flex: 1 1 auto;
}
