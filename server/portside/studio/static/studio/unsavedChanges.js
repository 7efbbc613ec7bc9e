// Keeps edits that were not submitted from being lost to a navigation or a page update.
// A blocking script, so that no field can be edited before it has run.
const editedForms = new Set();
let submittedForm = null;

document.addEventListener('input', ({ target }) => {
  // uploader.js sends its files at once.
  if (target.form && target.form.id !== 'upload-form') {
    editedForms.add(target.form);
  }
  // Values from the files' tags must not replace what the artist has typed.
  target.closest('[data-live]')?.removeAttribute('data-live');
});

// On window, so that it runs after formSubmission.js has decided whether the submission goes ahead.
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
