// The server computes the example with the function that closes real ledgers.
import { fetchPage, updateLiveRegions } from './liveRegions.js';
import { paintRangeInput } from './rangeInput.js';

const form = document.querySelector('#split-example');
const sliders = [...form.querySelectorAll('input')];
const errorText = document.querySelector('#example-error');
let isUpdating = false;

function getQuery() {
  return new URLSearchParams(new FormData(form)).toString();
}

/** Keeps one request in flight, and repeats it until the sliders have stopped. */
async function updateExample() {
  if (isUpdating) {
    return;
  }
  isUpdating = true;
  try {
    let query;
    do {
      query = getQuery();
      const { page } = await fetchPage(`/?${query}`);
      updateLiveRegions(page);
    } while (query !== getQuery());
    errorText.hidden = true;
  } catch {
    errorText.hidden = false;
  } finally {
    isUpdating = false;
  }
}

sliders.forEach(paintRangeInput);
// The visitor can move a slider before this module has loaded.
if (sliders.some(slider => slider.value !== slider.defaultValue)) {
  updateExample();
}
form.addEventListener('input', event => {
  paintRangeInput(event.target);
  updateExample();
});
