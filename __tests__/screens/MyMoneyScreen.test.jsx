import { screen } from '@testing-library/react-native';
import { getCurrentMonth } from '../../src/api/ledgers';
import { formatMonth } from '../../src/components/money/formatLedger';
import { createTracks } from '../support/catalog';
import { interceptRequests, transformReplies } from '../support/network';
import { listenFor } from '../support/playback';
import { startTracks } from '../support/playbackScenario';
import { renderApp, user } from '../support/renderApp';
import { createTestServices, fixtures } from '../support/runtime';

const PAST_MONTH = {
  month: '2020-03',
  status: 'paid',
  closesAt: '2020-04-04T00:00:00Z',
};

let saltChoirTracks;
let fernValleyTracks;

beforeAll(async () => {
  saltChoirTracks = await createTracks([90], 'Salt Choir');
  fernValleyTracks = await createTracks([30], 'Fern Valley');
});

async function renderMyMoney(options) {
  await renderApp(options);
  await user.press(
    await screen.findByRole('button', { name: /^Your \w+ so far/ }),
  );
}

/** Resolves to a paid listener who played Salt Choir three times as long as Fern Valley. */
async function createListenerWithPlays() {
  const session = await fixtures.createListener({ tier: 'paid' });
  await fixtures.uploadPlay(session, saltChoirTracks[0]);
  await fixtures.uploadPlay(session, fernValleyTracks[0]);
  return session;
}

/** Overrides fields of the reply to urlPath, for figures that only a month's close produces. */
function overrideReply(services, urlPath, getChanges) {
  transformReplies(services, urlPath, body => ({
    ...body,
    ...getChanges(body),
  }));
}

async function renderCurrentLedger(changes) {
  const services = createTestServices();
  overrideReply(services, `/me/ledgers/${getCurrentMonth()}`, () => changes);
  await renderMyMoney({ session: await createListenerWithPlays(), services });
}

test("each artist's amount, time and share are listed", async () => {
  await renderMyMoney({ session: await createListenerWithPlays() });

  expect(
    await screen.findByRole('button', {
      name: 'Salt Choir: $8.39, 1 min, 75%',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Fern Valley: $2.80, 30 s, 25%' }),
  ).toBeOnTheScreen();
});

test('the chart has a text equivalent', async () => {
  await renderMyMoney({ session: await createListenerWithPlays() });

  expect(
    await screen.findByRole('img', {
      name: /^To your artists: \$11\.19\. Estimate until \w+ 4\. Salt Choir 75%, Fern Valley 25%$/,
    }),
  ).toBeOnTheScreen();
});

test('the payment is split between the artists and Portside', async () => {
  await renderMyMoney({ session: await createListenerWithPlays() });

  expect(await screen.findByLabelText('You paid: $15.99')).toBeOnTheScreen();
  expect(screen.getByLabelText('Artists, 70%: $11.19')).toBeOnTheScreen();
  expect(screen.getByLabelText('Portside: $4.80')).toBeOnTheScreen();
});

test('a track played for 30 seconds adds its artist', async () => {
  await renderMyMoney({
    session: await fixtures.createListener({ tier: 'paid' }),
  });
  await screen.findByText('No plays yet this month');

  await startTracks(saltChoirTracks);
  await listenFor(30);

  expect(
    await screen.findByRole('button', {
      name: 'Salt Choir: $11.19, 30 s, 100%',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['paid', /If you play nothing, your \$11\.19 carries into/],
  ['free', /70% of what your ads earn goes to the artists you play/],
])(
  'a month without plays is explained on the %s tier',
  async (tier, expectedText) => {
    await renderMyMoney({ session: await fixtures.createListener({ tier }) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the month picker opens the final figures of a past month', async () => {
  const services = createTestServices();
  overrideReply(services, '/me/ledgers', ({ results }) => ({
    results: [...results, { ...PAST_MONTH, artistPoolCents: 559 }],
  }));
  overrideReply(services, `/me/ledgers/${PAST_MONTH.month}`, () => ({
    ...PAST_MONTH,
    status: 'closed',
    artistPoolCents: 559,
    carryOutCents: 559,
  }));
  await renderMyMoney({ session: await createListenerWithPlays(), services });

  await user.press(screen.getByRole('button', { name: /^Month:/ }));
  await user.press(await screen.findByText('March 2020'));

  expect(
    await screen.findByRole('img', {
      name: 'Carried over: $5.59. Final. No plays',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Your \$5\.59 carried into April/)).toBeOnTheScreen();
});

test('ad earnings below one cent are shown', async () => {
  await renderCurrentLedger({
    paymentCents: 0,
    revenueCents: 0,
    platformCents: 0,
    artistPoolCents: 0,
    adRevenueMicros: 4000,
    carryOutMicros: 4000,
  });

  expect(await screen.findByLabelText('Ads earned: 0.4¢')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /^To your artists: <1¢/ }),
  ).toBeOnTheScreen();
});

test('a Crew fee is listed apart from the split', async () => {
  const artist = { id: '1', name: 'Odd Hours', artwork: null };

  await renderCurrentLedger({
    crewFees: [{ artist, feeCents: 500, amountCents: 350 }],
  });

  expect(
    await screen.findByText('70% of your $5.00 Crew fee'),
  ).toBeOnTheScreen();
  expect(screen.getByText('$3.50')).toBeOnTheScreen();
});

test('only the visible rows of 200 artists are rendered', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => ({
    artist: { id: String(index), name: `Band ${index}`, artwork: null },
    seconds: 60,
    shareRatio: 1 / 200,
    amountCents: 5,
  }));

  await renderCurrentLedger({ lines });

  expect((await screen.findAllByText(/^Band \d+$/)).length).toBeLessThan(30);
  expect(
    screen.getByRole('img', { name: /195 other artists$/ }),
  ).toBeOnTheScreen();
});

test('a failed request shows an error and not an empty month', async () => {
  const services = createTestServices();
  interceptRequests(
    services,
    `/me/ledgers/${getCurrentMonth()}`,
    async () => new Response('', { status: 429 }),
  );

  await renderMyMoney({ session: await createListenerWithPlays(), services });

  expect(
    await screen.findByText("Couldn't load this month's split"),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No plays yet this month')).toBeNull();
});

test('the player shows what the artist gets this month', async () => {
  await renderApp({ session: await createListenerWithPlays() });
  await startTracks(saltChoirTracks);

  await user.press(await screen.findByRole('button', { name: /^Open player/ }));

  expect(
    await screen.findByText(
      `Salt Choir gets $8.39 of your ${formatMonth(getCurrentMonth())}`,
    ),
  ).toBeOnTheScreen();
});
