/** Fills the track of a range input up to its thumb. */
export function paintRangeInput(input) {
  input.style.setProperty('--progress', `${(100 * input.value) / input.max}%`);
}
