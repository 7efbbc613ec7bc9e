/** Resolves to the response for url and its parsed document. */
export async function fetchPage(url, { signal } = {}) {
  const response = await fetch(url, { signal, cache: 'no-store' });
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  return { response, page };
}

/** Copies each changed [data-live] element from page, by ID, and keeps the keyboard focus. */
export function updateLiveRegions(page) {
  const focusedId = document.activeElement?.id;
  for (const region of document.querySelectorAll('[data-live]')) {
    const newRegion = page.getElementById(region.id);
    if (newRegion && !newRegion.isEqualNode(region)) {
      region.replaceChildren(...newRegion.childNodes);
    }
  }
  if (focusedId) {
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}
