import { waitFor } from '@testing-library/react-native';
import { entitlementService } from '../../src/services/entitlementService';
import { fixtures, startApp } from '../support/runtime';

test.each(['free', 'paid', 'lapsed'])(
  'GET /me gives the %s tier',
  async tier => {
    await startApp({ session: await fixtures.createListener({ tier }) });

    expect(entitlementService.getTier()).toBe(tier);
  },
);

test('a subscriber learns of a Crew membership bought on the web', async () => {
  const session = await fixtures.createListener();
  const artist = await fixtures.createArtist();
  await startApp({ session });
  let hasAccess = entitlementService.getCrewAccess(artist.id);
  const unsubscribe = entitlementService.subscribe(() => {
    hasAccess = entitlementService.getCrewAccess(artist.id);
  });
  expect(hasAccess).toBe(false);

  await fixtures.postFixture('crews', {
    artistId: artist.id,
    memberEmail: session.user.email,
  });

  await waitFor(() => expect(hasAccess).toBe(true));
  unsubscribe();
});
