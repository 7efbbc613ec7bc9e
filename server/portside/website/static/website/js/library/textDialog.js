import { openDialog } from '../dialogs.js';

const dialog = document.querySelector('#text-dialog');
const input = document.querySelector('#text-dialog-input');
const errorText = document.querySelector('#text-dialog-error');
const submitButton = document.querySelector('#text-dialog-submit');

function setError(message) {
  errorText.textContent = message;
  errorText.hidden = !message;
  input.ariaInvalid = String(Boolean(message));
}

/**
 * Asks for one line of text and passes it to save. A refusal keeps the dialog and the text.
 * Resolves to what save resolved to, or undefined if the user cancels.
 */
export async function requestText({
  title,
  label,
  actionText,
  blankMessage,
  value = '',
  save,
}) {
  document.querySelector('#text-dialog-title').textContent = title;
  document.querySelector('#text-dialog-label').textContent = label;
  submitButton.textContent = actionText;
  input.value = value;
  setError('');

  let result;
  document.querySelector('#text-dialog-form').onsubmit = async event => {
    event.preventDefault();
    if (submitButton.ariaBusy) {
      return;
    }
    if (!input.value.trim()) {
      setError(blankMessage);
      return;
    }
    submitButton.ariaBusy = 'true';
    try {
      result = await save(input.value);
      dialog.close();
    } catch (error) {
      setError(error.message);
    } finally {
      submitButton.ariaBusy = null;
    }
  };
  await openDialog(dialog);
  return result;
}

document
  .querySelector('#text-dialog-cancel')
  .addEventListener('click', () => dialog.close());
