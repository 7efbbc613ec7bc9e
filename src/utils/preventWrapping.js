const NO_BREAK_SPACE = '\u00A0';

/** Keeps a short phrase such as "2 h 32 min" on one line. */
export function preventWrapping(text) {
  return text.replace(/\s/g, NO_BREAK_SPACE);
}
