/* Maps the Django admin's variables to the website's tokens. */
:root {
  color-scheme: light dark;
  accent-color: var(--primary);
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
  --link-selected-fg: var(--on-surface);
  --button-bg: var(--primary);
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

#result_list tbody th {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

/* Colour alone would not set a link apart from the sentence around it. */
:is(.breadcrumbs, .help, .quiet, .messagelist, .paginator) a:any-link {
  text-decoration: underline;
}

:is(#content, #changelist #toolbar)
  :is([type='submit'], .button, .closelink, .deletelink:is(.submit-row *)),
::file-selector-button {
  display: inline-block;
  max-width: 100%;
  height: auto;
  box-sizing: border-box;
  padding: 8px 16px;
  border-radius: var(--radius-pill);
  font: 600 0.8125rem/1.2 var(--font-family-primary);
  text-transform: none;
  white-space: normal;
}

/* Only a form's main action is filled. */
#changelist :is(#toolbar form [type='submit'], .actions .button),
#content .submit-row :is([name='_addanother'], [name='_continue'], .closelink),
::file-selector-button {
  border: 1px solid var(--outline);
  background: var(--surface);
  box-shadow: none;
  color: var(--on-surface);
  cursor: pointer;
}

#changelist,
#content-main > form {
  clear: both;
}

.login #container {
  min-width: 0;
}

#changelist #toolbar #searchbar {
  min-width: 6rem;
}

#changelist #toolbar form > div:first-child {
  flex-wrap: wrap;
  align-items: center;
  row-gap: 8px;
}

#changelist :is(#toolbar #searchbar, .actions select) {
  box-sizing: border-box;
  height: calc(1rem + 18px);
  padding-inline: 10px;
  vertical-align: middle;
}

#changelist .actions {
  align-items: center;
}

.selector :is(.selector-chooseall, .selector-clearall) {
  height: auto;
  padding: 0;
  background: none;
  font-family: inherit;
  line-height: 1.3;
}

.select2-container--admin-autocomplete .select2-selection--single {
  height: auto;
}

::file-selector-button {
  margin-right: 10px;
}

.selector-chosen-title {
  background: var(--primary-container);
}

.selector-chosen-title :is(label, .helptext) {
  color: var(--on-surface);
}

/* A read-only line has no name but "PayoutLine object (1)". */
.tabular td.original p {
  display: none;
}

.inline-group .tabular tr.has_original td {
  padding-top: 8px;
}

.dashboard #content {
  width: auto;
}

.dashboard #content-main {
  column-gap: 24px;
  column-width: 22rem;
}

.dashboard #content-main .module {
  break-inside: avoid;
}

.dashboard .module table th {
  word-break: normal;
}

.dashboard .module table td a {
  padding-right: 0;
}

.alerts {
  margin-bottom: 28px;
}

.alerts ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 14rem), 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
}

.alerts ul > li {
  display: grid;
  list-style: none;
}

.alerts a:any-link {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--primary-container);
  color: var(--on-surface);
}

.alerts strong {
  display: block;
  color: var(--primary);
  font-size: 1.875rem;
  line-height: 1.2;
  font-weight: 400;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
