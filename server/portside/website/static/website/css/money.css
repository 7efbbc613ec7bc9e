.chart-1 {
  color: var(--chart-1);
}

.chart-2 {
  color: var(--chart-2);
}

.chart-3 {
  color: var(--chart-3);
}

.chart-4 {
  color: var(--chart-4);
}

.chart-5 {
  color: var(--chart-5);
}

.split-ring {
  display: grid;
  place-items: center;
  width: min(100%, 13.75rem);
  margin-inline: auto;
}

.split-ring > * {
  grid-area: 1 / 1;
}

.split-ring svg {
  width: 100%;
  fill: none;
  stroke: currentColor;
  stroke-width: 9;
  rotate: -90deg;
}

.split-ring-track {
  color: var(--divider);
}

.split-ring p {
  display: grid;
  justify-items: center;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 34px;
}

.legend a {
  flex: 1;
}

.legend-marker {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
}
