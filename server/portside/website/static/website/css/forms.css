.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  min-width: 0;
}

.field-label {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

:where(
    input:not([type='checkbox'], [type='radio'], [type='range'], [type='file']),
    select,
    textarea
  ) {
  width: 100%;
  min-width: 0;
  min-height: var(--touch-target);
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-input);
  background: var(--surface);
}

:is(input, select, textarea):focus-visible:not(
    [type='checkbox'],
    [type='radio'],
    [type='range']
  ) {
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

::placeholder {
  color: var(--on-surface-variant);
}

fieldset:disabled :is(input, textarea) {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}

textarea {
  min-height: calc(4lh + 24px);
  field-sizing: content;
  resize: vertical;
}

input[type='file'] {
  max-width: 100%;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}

::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-pill);
  background: none;
  color: var(--on-surface);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.field-checkbox,
.field fieldset label {
  display: flex;
  align-items: start;
  gap: 12px;
  padding-block: 11px;
  cursor: pointer;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  display: grid;
  place-content: center;
  width: 1.375rem;
  height: 1.375rem;
  margin: 0;
  border: 1.5px solid var(--on-surface-variant);
  border-radius: 0.375rem;
  appearance: none;
  cursor: pointer;
}

input[type='radio'] {
  border-radius: 50%;
}

input:is([type='checkbox'], [type='radio']):checked {
  border-color: var(--primary);
  background: var(--primary);
}

input:is([type='checkbox'], [type='radio']):checked::before {
  content: '';
  width: 0.375rem;
  height: 0.75rem;
  border: solid var(--on-accent);
  border-width: 0 0.125rem 0.125rem 0;
  translate: 0 -0.0625rem;
  rotate: 45deg;
}

/* The browser's own icon ignores the theme's colours. */
::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.code-input {
  font-size: 1.625rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.35em;
  text-align: center;
}

progress {
  width: 100%;
  height: 6px;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--divider);
  color: var(--primary);
  overflow: hidden;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: currentColor;
}

progress::-moz-progress-bar {
  border-radius: 3px;
  background: currentColor;
}

/* --progress, a percentage that scripts set, fills the track. */
:where(input[type='range']) {
  width: 100%;
  height: 32px;
  margin: 0;
  appearance: none;
  color: var(--primary);
  cursor: pointer;
  background: linear-gradient(
      to right,
      currentColor var(--progress, 0%),
      var(--divider) 0
    )
    center / 100% 5px no-repeat;
}

input[type='range']::-webkit-slider-thumb {
  width: 16px;
  height: 16px;
  border-radius: 50%;
  appearance: none;
  background: currentColor;
}

input[type='range']::-moz-range-thumb {
  width: 16px;
  height: 16px;
  border: 0;
  border-radius: 50%;
  background: currentColor;
}
