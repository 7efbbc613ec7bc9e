// Names the admin's widgets that Django leaves without an accessible name.
function getFieldLabel(element) {
  return element
    .closest('.form-row')
    .querySelector('label, legend')
    .textContent.trim();
}

function labelElements(selector, getLabel) {
  for (const element of document.querySelectorAll(selector)) {
    element.setAttribute('aria-label', getLabel(element));
  }
}

function labelWidgets() {
  labelElements('#searchbar', () => 'Search');
  labelElements(
    '.select2-selection, .select2-selection__rendered',
    getFieldLabel,
  );
  labelElements('.vDateField', input => `${getFieldLabel(input)} date`);
  labelElements('.vTimeField', input => `${getFieldLabel(input)} time`);
  // Their aria-label is valid only with a role.
  for (const icon of document.querySelectorAll('.search-label-icon')) {
    icon.setAttribute('role', 'img');
  }
}

// Django builds its widgets in load listeners of its own.
window.addEventListener('load', () => setTimeout(labelWidgets));
