// Asks before leaving a page whose form has edits that were not submitted.
const editedForms = new Set();
let submittedForm = null;

document.addEventListener('input', ({ target }) => {
  // uploader.js sends its files at once.
  if (target.form && target.form.id !== 'upload-form') {
    editedForms.add(target.form);
  }
});

// On window, so that it runs after site.js has decided whether the submission goes ahead.
window.addEventListener('submit', event => {
  submittedForm = event.defaultPrevented ? null : event.target;
});

window.addEventListener('beforeunload', event => {
  if ([...editedForms].some(form => form !== submittedForm)) {
    event.preventDefault();
    // If the artist stays, the pressed button must work again.
    submittedForm?.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
  }
  submittedForm = null;
});
