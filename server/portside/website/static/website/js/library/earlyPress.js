// Loads before the page's other modules, and remembers a press that comes before they do.
let pressedButton = null;

function rememberPress({ target }) {
  pressedButton = target.closest('[data-action]');
}

document.addEventListener('click', rememberPress);

export function replayEarlyPress() {
  document.removeEventListener('click', rememberPress);
  pressedButton?.click();
}
