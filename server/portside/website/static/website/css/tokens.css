@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 400;
  font-display: swap;
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 500;
  font-display: swap;
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 600;
  font-display: swap;
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('../../assets/fonts/HankenGrotesk-Bold.ttf');
}

/* The colours are those of src/theme/palettes.js. */
:root {
  --background: #ece3d5;
  --surface: #f7f0e5;
  --on-surface: #2a221c;
  --on-surface-variant: #63564b;
  --primary: #96431b;
  --primary-container: #e8d4c1;
  --secondary: #1e5c52;
  --secondary-container: #d3ddd0;
  --error: #a32e1f;
  --on-accent: var(--surface);
  --chart-1: #1e5c52;
  --chart-2: #b4552b;
  --chart-3: #c08f2e;
  --chart-4: #3f6394;
  --chart-5: #963e57;
  --surface-variant: color-mix(in srgb, var(--on-surface) 8%, transparent);
  --divider: color-mix(in srgb, var(--on-surface) 11%, transparent);
  --outline: color-mix(in srgb, var(--on-surface) 26%, transparent);
  --selected-tab: var(--surface);
  --backdrop: rgb(25 21 17 / 60%);
  --shadow: 0 12px 36px rgb(25 21 17 / 14%);
  --page-margin: clamp(16px, 5vw, 32px);
  --page-width: 70rem;
  --touch-target: 48px;
  --radius-artwork: 10px;
  --radius-input: 12px;
  --radius-card: 16px;
  --radius-sheet: 22px;
  --radius-pill: 999px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #191511;
    --surface: #251f19;
    --on-surface: #f1e9dd;
    --on-surface-variant: #b0a597;
    --primary: #e69c70;
    --primary-container: #3d2b1f;
    --secondary: #82c7b4;
    --secondary-container: #1d302b;
    --error: #f28b7b;
    --on-accent: var(--background);
    --chart-1: #82c7b4;
    --chart-2: #e69c70;
    --chart-3: #e6c36a;
    --chart-4: #8fb0de;
    --chart-5: #de93a8;
    --selected-tab: #463d34;
    --backdrop: rgb(0 0 0 / 65%);
    --shadow: 0 12px 36px rgb(0 0 0 / 45%);
  }
}
