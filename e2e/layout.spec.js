import { createLibraryListener, openLibrary } from './support/library';
import { openPlayer, openQueue, startDrag } from './support/player';
import { expect, openApp, pressButton, test } from './support/test';

for (const [description, viewport, fontScale] of [
  ['on a small phone', { width: 320, height: 640 }, 1],
  ['with 200% text', { width: 390, height: 844 }, 2],
]) {
  test(`the sign-in button needs no scrolling ${description}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);

    await openApp(page, null, { fontScale });

    await expect(
      page.getByRole('button', { name: 'Email me a code' }),
    ).toBeInViewport({ ratio: 1 });
  });
}

test('a dragged row stays under the finger when large text makes the queue header taller', async ({
  page,
}) => {
  await openApp(page, await createLibraryListener(), { fontScale: 2 });
  await openLibrary(page, 'Liked');
  await pressButton(page, 'Play');
  await openPlayer(page);
  await openQueue(page);
  const rowTitles = page.getByRole('dialog').getByText('Moss Road');
  const { y: startY } = await rowTitles.boundingBox();

  await startDrag(page, page.getByLabel(/^Reorder Moss Road/), {
    offsetY: 100,
  });

  await expect
    .poll(async () => (await rowTitles.last().boundingBox()).y - startY)
    .toBeGreaterThan(80);
});
