import { refreshPage } from './navigation.js';

const DEBOUNCE_MS = 200;
let debounceTimer;

function showResults(form) {
  clearTimeout(debounceTimer);
  // The user has opened another page since the last keystroke.
  if (!form.isConnected) {
    return;
  }
  const url = new URL(form.action);
  url.search = new URLSearchParams(new FormData(form));
  if (location.pathname === url.pathname) {
    history.replaceState(null, '', url);
  } else {
    history.pushState(null, '', url);
  }
  refreshPage();
}

export function startSearch() {
  // The user can type before this module has loaded.
  const input = document.querySelector('#search-input');
  if (input && input.value !== input.defaultValue) {
    showResults(input.form);
  }
  document.addEventListener('input', ({ target }) => {
    if (target.id === 'search-input') {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(showResults, DEBOUNCE_MS, target.form);
    }
  });
  document.addEventListener('submit', event => {
    if (event.target.id === 'search-form') {
      event.preventDefault();
      showResults(event.target);
    }
  });
}
