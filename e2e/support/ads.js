/** Opens the Ad Gate from the free time card on Home. */
export function openAdGate(page) {
  return page
    .getByRole('button', { name: /Unlock listening time|free minutes? left/ })
    .first()
    .click();
}

export function setAdMode(page, mode) {
  return page.evaluate(
    value => window.preview.services.ads.setMode(value),
    mode,
  );
}
