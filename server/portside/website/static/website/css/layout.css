.skip-link {
  position: absolute;
  top: 18px;
  left: var(--page-margin);
  z-index: 20;
}

.skip-link:not(:focus) {
  translate: 0 -10rem;
}

.site-header,
.site-footer,
.page {
  width: min(100% - 2 * var(--page-margin), var(--page-width));
  margin-inline: auto;
}

.site-header {
  position: sticky;
  top: 14px;
  z-index: 10;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-top: 14px;
  padding: 5px 5px 5px 22px;
  border: 1px solid var(--divider);
  border-radius: 2rem;
  background: var(--surface);
  overflow-wrap: normal;
}

.wordmark {
  color: var(--on-surface);
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: -0.03em;
  text-decoration: none;
}

.site-header nav {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}

.site-header nav a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: var(--radius-pill);
  color: var(--on-surface-variant);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.site-header nav a:hover {
  color: var(--on-surface);
}

.site-header nav a[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
}

.site-header nav a.site-header-action {
  background: var(--primary);
  color: var(--on-accent);
  font-weight: 600;
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding-block: clamp(28px, 5vw, 56px) 72px;
}

.page-medium {
  --page-width: 47.5rem;
}

.page-narrow {
  --page-width: 27.5rem;
}

.page-header {
  display: grid;
  gap: 8px;
}

.page-header-centered {
  justify-items: center;
  text-align: center;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 24px;
  padding-block: 20px 24px;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}

.site-footer p,
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 20px;
}

.site-footer nav a {
  padding-block: 12px;
  color: var(--on-surface-variant);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap, 16px);
  min-width: 0;
}

.stack > * {
  --gap: 16px;
}

.stack.stack-tight {
  --gap: 4px;
}

.stack.stack-loose {
  --gap: 32px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.cluster-between {
  justify-content: space-between;
}

.cluster-center {
  justify-content: center;
}

/* As many equal columns of at least --column-width as fit. */
.grid {
  display: grid;
  grid-template-columns: repeat(
    auto-fit,
    minmax(min(100%, var(--column-width, 16.25rem)), 1fr)
  );
  gap: 16px;
}

/* A main column and an aside, which stack on narrow screens. */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 32px 48px;
}

@media (min-width: 56.25em) {
  .columns:has(> :nth-child(2) > *) {
    grid-template-columns: minmax(0, 1fr) 22.5rem;
  }
}

@media (max-width: 37.5em) {
  .site-header {
    width: calc(100% - 20px);
    padding-left: 16px;
  }

  .site-header nav {
    gap: 0;
  }

  .site-header nav a {
    padding-inline: clamp(8px, 7vw - 14px, 14px);
    font-size: 0.875rem;
  }

  .site-header .icon {
    display: none;
  }
}
