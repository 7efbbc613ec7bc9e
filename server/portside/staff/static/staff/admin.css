/* Maps the Django admin's variables to the website's tokens. */
:root {
  color-scheme: light dark;
  --font-family-primary: 'Hanken Grotesk', system-ui, sans-serif;
  --primary-fg: var(--on-accent);
  --accent: var(--on-surface);
  --body-fg: var(--on-surface);
  --body-bg: var(--surface);
  --body-quiet-color: var(--on-surface-variant);
  --body-medium-color: var(--on-surface);
  --body-loud-color: var(--on-surface);
  --header-color: var(--on-surface-variant);
  --header-bg: var(--background);
  --header-link-color: var(--on-surface);
  --breadcrumbs-fg: var(--on-surface-variant);
  --breadcrumbs-link-fg: var(--primary);
  --breadcrumbs-bg: var(--background);
  --link-fg: var(--primary);
  --link-hover-color: var(--on-surface);
  --hairline-color: var(--divider);
  --border-color: var(--outline);
  --error-fg: var(--error);
  --message-success-bg: var(--secondary-container);
  --message-warning-bg: var(--primary-container);
  --message-error-bg: var(--primary-container);
  --darkened-bg: color-mix(in srgb, var(--background) 55%, var(--surface));
  --selected-bg: var(--background);
  --selected-row: var(--primary-container);
  --button-fg: var(--on-accent);
  --button-hover-bg: var(--on-surface);
  --default-button-bg: var(--primary);
  --default-button-hover-bg: var(--on-surface);
  --close-button-bg: var(--on-surface-variant);
  --close-button-hover-bg: var(--on-surface);
  --delete-button-bg: var(--error);
  --delete-button-hover-bg: var(--on-surface);
  --object-tools-bg: var(--primary);
}

#site-name a {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  font-weight: 700;
}

#content h1 {
  color: var(--on-surface);
  font-weight: 600;
}

.module caption,
.module h2 {
  color: var(--on-surface);
  font-weight: 600;
}

#result_list .nowrap {
  white-space: normal;
}

.theme-toggle {
  display: none;
}
