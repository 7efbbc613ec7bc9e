/** Opens dialog and resolves to the value of the button that closed it, or ''. */
export function openDialog(dialog) {
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue), {
      once: true,
    });
  });
}

/** Resolves to true if the user confirms. */
export async function requestConfirmation({
  title,
  message = '',
  actionText = 'Confirm',
}) {
  document.querySelector('#confirm-title').textContent = title;
  document.querySelector('#confirm-message').textContent = message;
  document.querySelector('#confirm-action').textContent = actionText;
  const result = await openDialog(document.querySelector('#confirm-dialog'));
  return result === 'confirm';
}
