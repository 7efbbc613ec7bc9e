import { Dimensions } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../../src/theme/tokens';

// A nested Text is a span, which needs scaling only if it sets its own size.
const TEXT_SELECTOR =
  ':is([dir], input, textarea, span[style*="font-size"]):not([data-testid="fixed-size-text"])';

/** The font size that this module last wrote to each element. React can overwrite it. */
const scaledFontSizes = new WeakMap();

function scaleTextElements({ rootElement, fontScale }) {
  // Every size is read before any is written, because a child inherits its parent's.
  const textSizes = [...rootElement.querySelectorAll(TEXT_SELECTOR)]
    .filter(element => scaledFontSizes.get(element) !== element.style.fontSize)
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of textSizes) {
    const scale = element.closest('[data-testid="capsule"]')
      ? Math.min(fontScale, BAR_MAX_FONT_SCALE)
      : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    scaledFontSizes.set(element, element.style.fontSize);
  }
}

/** Applies a system text size, which browsers lack, to the text and to Dimensions. */
export function emulateFontScale({ rootElement, fontScale }) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  new MutationObserver(() =>
    scaleTextElements({ rootElement, fontScale }),
  ).observe(rootElement, {
    childList: true,
    subtree: true,
    attributeFilter: ['style'],
  });
}
