// Uploads the chosen files one at a time, each with its own progress bar.
import { refreshStatus } from './processingStatus.js';

const form = document.querySelector('#upload-form');
const input = form.elements.audio;
const { maxFileBytes, nextUrl } = form.dataset;

let lastUpload = Promise.resolve();

/** Resolves to null, or to the reason for a failure. fetch reports no upload progress. */
function sendFile(file, progress) {
  if (file.size > Number(maxFileBytes)) {
    return Promise.resolve('It is larger than the limit of 1 GB.');
  }
  const body = new FormData();
  body.set('csrfmiddlewaretoken', form.elements.csrfmiddlewaretoken.value);
  body.set('audio', file);

  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.responseType = 'json';
    request.upload.addEventListener('progress', ({ loaded, total }) => {
      progress.value = loaded / total;
    });
    request.addEventListener('loadend', () => {
      const message =
        request.response?.message ?? 'Check your connection and add it again.';
      resolve(request.status === 204 ? null : message);
    });
    request.open('POST', form.action);
    request.send(body);
  });
}

async function uploadFile(file, item) {
  const failure = await sendFile(file, item.querySelector('progress'));
  if (failure) {
    item.className = 'notice notice-error';
    item.textContent = `“${file.name}” didn’t upload. ${failure}`;
    return;
  }
  item.remove();
  if (nextUrl) {
    window.location.assign(nextUrl);
  } else {
    refreshStatus();
  }
}

function queueFile(file) {
  const item = document
    .querySelector('#upload-item')
    .content.firstElementChild.cloneNode(true);
  item.querySelector('span').textContent = file.name;
  item
    .querySelector('progress')
    .setAttribute('aria-label', `Uploading ${file.name}`);
  document.querySelector('#upload-list').append(item);
  lastUpload = lastUpload.then(() => uploadFile(file, item));
}

function queueChosenFiles() {
  [...input.files].forEach(queueFile);
  input.value = '';
}

input.addEventListener('change', queueChosenFiles);
// The artist can choose files before this module has loaded.
queueChosenFiles();

window.addEventListener('beforeunload', event => {
  if (form.querySelector('progress')) {
    event.preventDefault();
  }
});
