import { Dimensions } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../../src/theme/tokens';

const UNSCALED_TEXT_SELECTOR =
  ':is([dir], input, textarea):not([data-is-scaled], [data-testid="fixed-size-text"])';

function scaleTextElements({ rootElement, fontScale }) {
  // Every size is read before any is written, because a child inherits its parent's.
  const textSizes = [
    ...rootElement.querySelectorAll(UNSCALED_TEXT_SELECTOR),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of textSizes) {
    const scale = element.closest('[data-testid="capsule"]')
      ? Math.min(fontScale, BAR_MAX_FONT_SCALE)
      : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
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
  ).observe(rootElement, { childList: true, subtree: true });
}
