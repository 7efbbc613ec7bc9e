// Behaviour that every page's forms share: confirmation, and one submission at a time.
// A blocking script, so that no form can be submitted before it has run.
const confirmedForms = new WeakSet();

async function confirmSubmission(form, submitter) {
  const { requestConfirmation } = await import('./dialogs.js');
  const isConfirmed = await requestConfirmation({
    title: form.dataset.confirmTitle,
    message: form.dataset.confirmMessage,
    actionText: form.dataset.confirmAction,
  });
  if (isConfirmed) {
    confirmedForms.add(form);
    form.requestSubmit(submitter);
  }
}

document.addEventListener('submit', event => {
  const { target: form, submitter } = event;
  if (event.defaultPrevented || form.method !== 'post') {
    return;
  }
  if (form.querySelector('[aria-busy="true"]')) {
    event.preventDefault();
  } else if (form.dataset.confirmTitle && !confirmedForms.delete(form)) {
    event.preventDefault();
    confirmSubmission(form, submitter);
  } else {
    submitter?.setAttribute('aria-busy', 'true');
  }
});

// The back-forward cache restores a page with its buttons still pending.
window.addEventListener('pageshow', event => {
  if (event.persisted) {
    document
      .querySelectorAll('.button[aria-busy]')
      .forEach(button => button.removeAttribute('aria-busy'));
  }
});
