import { createLibraryListener } from '../support/library';
import { fixtures, REMOTE_PORT_ID, test as baseTest } from '../support/test';
import {
  addFontScale,
  capturePage,
  openSignedInPage,
} from '../support/website';
import { WEBSITE_TOURS } from '../support/websiteTours';

const AUTO_HIDE_REPORT_COUNT = 5;

const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, runTests, { project }) =>
      runTests(addFontScale(launchOptions, project.metadata.fontScale ?? 1)),
    { scope: 'worker' },
  ],
});

for (const [tourName, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`website: ${tourName}`, async ({ page }) => {
    test.slow();
    await runTour(page, (name, options) => capturePage(page, name, options));
  });
}

test('website: an unavailable like', async ({ page }) => {
  const session = await createLibraryListener();
  const [track] = (await fixtures.createArtist({ portId: REMOTE_PORT_ID }))
    .tracks;
  await fixtures.callApi(session, 'PUT', `/library/likes/${track.id}`);
  for (let index = 0; index < AUTO_HIDE_REPORT_COUNT; index++) {
    const reporter = await fixtures.createListener();
    await fixtures.callApi(reporter, 'POST', `/tracks/${track.id}/reports`, {
      reason: 'Sounds generated',
    });
  }
  await openSignedInPage(page, session, '/library');
  await capturePage(page, 'library-likes-unavailable');
});
