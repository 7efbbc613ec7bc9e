.landing {
  gap: clamp(56px, 9vw, 112px);
}

.landing > .notice {
  margin-bottom: clamp(-80px, -6vw, -32px);
}

.landing-hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 40px 64px;
}

.landing-introduction {
  display: grid;
  justify-items: start;
  gap: 24px;
}

.landing h1 {
  font-size: clamp(2.75rem, 7vw, 5.25rem);
  line-height: 1;
  letter-spacing: -0.04em;
  text-wrap-style: auto;
}

.landing h1 em {
  color: var(--primary);
  font-style: normal;
  white-space: nowrap;
}

.landing-lead {
  max-width: 30rem;
  color: var(--on-surface-variant);
  font-size: clamp(1.0625rem, 2vw, 1.25rem);
}

.split-example {
  display: grid;
  gap: 20px;
  border-radius: var(--radius-sheet);
  box-shadow: var(--shadow);
}

.split-example .list-item {
  gap: 12px;
  padding-block: 4px;
}

.split-example output {
  display: grid;
  flex: none;
  width: 4.75rem;
  text-align: end;
}

.landing-section {
  display: grid;
  gap: 32px;
}

.landing-section h2 {
  font-size: clamp(1.875rem, 4vw, 2.75rem);
  font-weight: 400;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

.landing-section ol.grid,
.landing-section ul.grid {
  --column-width: 13.75rem;
  gap: 32px;
}

.landing-section .grid > li {
  display: grid;
  align-content: start;
  gap: 8px;
}

.landing-steps li {
  padding-top: 20px;
  border-top: 1px solid var(--outline);
}

.landing-steps .statistic {
  color: var(--secondary);
  font-size: clamp(3rem, 6vw, 4.25rem);
  font-variant-numeric: normal;
}

/* The panel continues the picture's water, so its colours are the same in both schemes. */
.landing-scene {
  --on-surface-variant: #f2b57f;
  border-radius: var(--radius-sheet);
  background: #173f49;
  color: #f7f0e5;
  overflow: hidden;
}

.landing-scene img {
  display: block;
  width: 100%;
  height: auto;
  min-height: 190px;
  object-fit: cover;
  object-position: 58%;
}

.landing-scene .landing-section {
  padding: 20px clamp(22px, 5vw, 56px) clamp(32px, 5vw, 56px);
}

.landing-scene .icon {
  color: var(--on-surface-variant);
}

.landing-scene li p {
  color: #cfdad6;
}

.landing-plans .check-list {
  flex: 1;
  margin-bottom: 8px;
}

@media (max-width: 26.25em) {
  .split-example .artwork {
    width: 36px;
  }

  .split-example .list-item {
    gap: 10px;
    font-size: 0.9375rem;
  }

  .split-example output {
    width: 4.375rem;
  }
}

@media (min-width: 56.25em) {
  .landing-hero {
    grid-template-columns: minmax(0, 1fr) 27.5rem;
  }
}
