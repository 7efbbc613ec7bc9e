.studio-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 32px;
  margin-bottom: 8px;
}

.studio-header .tabs {
  flex: 0 1 32.5rem;
}

.studio-header .tabs a {
  padding-inline: 6px;
}

.studio-identity {
  display: flex;
  flex: 1 1 12.5rem;
  align-items: center;
  gap: 14px;
}

.studio-identity .stack {
  gap: 0;
}

.studio-intro {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 23.75rem), 1fr));
  align-items: center;
  gap: 32px 64px;
}

.profile-preview {
  align-items: center;
  text-align: center;
}

.release-grid {
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(100%, clamp(8.125rem, 16vw, 12.5rem)), 1fr)
  );
}

.release-grid .chip {
  justify-self: start;
  margin-top: 6px;
}

.release-header {
  display: flex;
  align-items: center;
  gap: clamp(16px, 3vw, 28px);
}

.release-header .artwork {
  width: clamp(96px, 18vw, 160px);
}

/* Live regions stay in the page while they are empty. */
#release-publishing:not(:has(*)),
#upload-list:empty,
form:has(> #release-tracks):not(:has(li, .notice)) {
  margin-top: -16px;
}

.studio-track {
  gap: 12px;
}

.studio-track-actions {
  display: flex;
  margin-right: -12px;
}

.studio-track-actions .icon-button {
  width: 44px;
}

.processing {
  display: flex;
  align-items: center;
  gap: 6px;
}

.processing .icon {
  animation: spin 1s linear infinite;
}

.upload-failure span {
  flex: 1;
}

.upload-failure .icon-button {
  margin: -12px;
  color: inherit;
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 32px 20px;
  border: 1.5px dashed var(--outline);
  border-radius: var(--radius-card);
  text-align: center;
}

.drop-zone:hover,
.drop-zone:focus-within {
  border-color: var(--primary);
  background: var(--surface);
}

/* The input covers the zone, so the browser handles a drop itself. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.show-list {
  padding: 6px clamp(14px, 3vw, 24px);
}

.show-title {
  row-gap: 2px;
}

/* A chart that overflows starts scrolled to its latest month. */
.table-container:has(> .bar-chart) {
  direction: rtl;
}

.bar-chart {
  direction: ltr;
  min-width: max-content;
  display: flex;
  gap: clamp(8px, 2vw, 20px);
}

.bar-chart li {
  display: flex;
  flex: 1 0 3.625rem;
  flex-direction: column-reverse;
  align-items: center;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}

.bar-chart .caption {
  font-weight: 400;
}

.bar-chart svg {
  width: clamp(48px, 12vw, 72px);
  height: 180px;
  margin-bottom: 8px;
  fill: var(--secondary);
  scale: 1 -1;
}

.bar-chart .bar-track {
  fill: var(--surface-variant);
}

.bar-estimate svg {
  fill: color-mix(in srgb, var(--secondary) 50%, var(--surface));
}

/* Large text on a phone; see large-text.css. */
@media (max-width: 19em) {
  .release-header,
  .studio-track {
    flex-wrap: wrap;
  }

  .studio-track .list-item-text {
    flex-basis: 80%;
  }
}
