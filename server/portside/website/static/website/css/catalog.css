.hero {
  position: relative;
  isolation: isolate;
  display: flex;
  align-items: center;
  gap: 20px clamp(24px, 4vw, 44px);
  padding: clamp(22px, 4vw, 44px);
  border: 1px solid var(--divider);
  border-radius: var(--radius-sheet);
  background: var(--surface);
  overflow: hidden;
}

/* Faint enough that the text over it keeps its contrast on any cover. */
.hero-backdrop {
  position: absolute;
  inset: -20%;
  z-index: -1;
  width: 140%;
  height: 140%;
  filter: blur(60px) saturate(1.5);
  opacity: 0.3;
}

.hero .artwork {
  width: clamp(160px, 24vw, 240px);
  box-shadow: var(--shadow);
}

.hero-text {
  display: grid;
  justify-items: start;
  gap: 12px;
  min-width: 0;
}

.hero h1 {
  font-size: clamp(2.125rem, 5.5vw, 4rem);
  line-height: 1.02;
}

.hero p a {
  color: inherit;
  font-weight: 600;
}

.hero .cluster {
  margin-top: 8px;
}

.hero-compact {
  padding: clamp(22px, 4vw, 32px);
}

.hero-compact .artwork {
  width: 128px;
}

.hero-compact h1 {
  font-size: clamp(2rem, 5vw, 2.75rem);
}

.counts {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 12px;
  text-align: center;
}

.counts div {
  display: flex;
  flex-direction: column-reverse;
}

@media (max-width: 37.5em) {
  .hero {
    flex-direction: column;
    padding-inline: 16px;
    text-align: center;
  }

  .crew-actions,
  .crew-actions form {
    display: grid;
    justify-content: stretch;
  }

  .hero-text {
    justify-items: center;
  }

  .hero .cluster {
    justify-content: center;
    justify-self: stretch;
    gap: 8px;
  }

  .hero .button {
    flex: 1 1 auto;
    padding-inline: 18px;
  }
}
