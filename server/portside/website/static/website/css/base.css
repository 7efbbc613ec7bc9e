*,
::before,
::after {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset) {
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-block: 96px 120px;
  accent-color: var(--primary);
}

body {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--on-surface);
  font: 400 1rem/1.45 'Hanken Grotesk', system-ui, sans-serif;
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
}

h1 {
  font-size: clamp(2.125rem, 5vw, 2.75rem);
  font-weight: 400;
  line-height: 1.08;
  letter-spacing: -0.03em;
  text-wrap-style: balance;
}

h2 {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.25;
  letter-spacing: -0.005em;
}

h3,
.card-title {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  text-underline-offset: 0.18em;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

main:focus-visible {
  outline: none;
}

/* A right-to-left name keeps its place in a left-to-right row. */
bdi {
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

.icon {
  flex: none;
}

.overline {
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.caption {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}

.muted {
  color: var(--on-surface-variant);
}

.money {
  color: var(--secondary);
}

.money,
.number {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.text-center {
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
