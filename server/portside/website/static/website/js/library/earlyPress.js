// Replays the last press that came before main.js had loaded.
// A blocking script, so that no button can be pressed before it has run.
let pressedButton = null;

function rememberPress({ target }) {
  pressedButton = target.closest('[data-action]');
}

document.addEventListener('click', rememberPress);
document.addEventListener('actionsready', () => {
  document.removeEventListener('click', rememberPress);
  pressedButton?.click();
});
