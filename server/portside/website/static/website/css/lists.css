.list {
  padding: 0;
  list-style: none;
}

.list-item {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 62px;
  padding-block: 7px;
}

.list-divided > .list-item {
  padding-block: 12px;
}

.list-divided > .list-item + .list-item {
  border-top: 1px solid var(--divider);
}

.list-item-text {
  display: grid;
  flex: 1;
  gap: 1px;
  min-width: 0;
}

.list-item-title {
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

a.list-item-title:hover {
  text-decoration: underline;
}

.list-item-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}

.date-badge {
  display: grid;
  flex: none;
  place-content: center;
  width: 3.375rem;
  height: 3.625rem;
  border-radius: var(--radius-input);
  background: var(--primary-container);
  line-height: 1.1;
  text-align: center;
}

.date-badge .icon,
.date-badge .overline {
  color: var(--primary);
}

.date-badge strong {
  font-size: 1.375rem;
}

/* Give it tabindex="0", role="region" and a label, so that a keyboard can scroll it. */
.table-container {
  max-width: 100%;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  overflow-wrap: break-word;
}

.table :is(th, td) {
  padding: 12px 8px;
  font-weight: 400;
  text-align: start;
}

.table :is(th, td):first-child {
  padding-left: 0;
}

.table :is(th, td):last-child {
  padding-right: 0;
}

.table thead th {
  padding-top: 4px;
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.table :is(tbody, tfoot) tr {
  border-top: 1px solid var(--divider);
}

.table :is(th, td):is(.number, .money) {
  text-align: end;
}

.table .breakable {
  overflow-wrap: anywhere;
}

.check-list {
  display: grid;
  align-content: start;
  gap: 8px;
}

.check-list li {
  display: flex;
  gap: 10px;
}

.check-list .icon {
  height: 1lh;
  color: var(--secondary);
}

.tile-grid {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(100%, clamp(8.125rem, 14vw, 9.75rem)), 1fr)
  );
  gap: 22px 16px;
}

.tile-grid-round {
  grid-template-columns: repeat(
    auto-fill,
    minmax(clamp(5.75rem, 10vw, 7.5rem), 1fr)
  );
  text-align: center;
}

.tile {
  display: grid;
  color: inherit;
  text-decoration: none;
}

.tile .artwork {
  width: 100%;
  margin-bottom: 8px;
  transition: scale 120ms;
}

.tile:hover .tile-title {
  text-decoration: underline;
}

.tile:active .artwork {
  scale: 0.96;
}

.tile-title {
  display: -webkit-box;
  font-weight: 500;
  line-height: 1.3;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.prose {
  display: grid;
  gap: 12px;
  font-size: 1.0625rem;
  line-height: 1.6;
}

.prose h2 {
  margin-top: 20px;
}

.prose ul {
  display: grid;
  gap: 6px;
  padding-left: 1.3em;
}

.prose .card {
  padding-block: 18px;
}
