import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { findPortId } from '../support/browse';
import { fixtures } from '../support/runtime';
import { renderLink, renderTab, scene } from '../support/scene';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test.each([
  [1, 'Bremen', 'Sat 8:00 PM · Lantern Hall'],
  [2, 'Kiel', 'Sat, Jul 11 at 8:00 PM Lantern Hall'],
])(
  'at font scale %i, the row of a show in %s reads "%s"',
  async (fontScale, city, expectedText) => {
    setFontScale(fontScale);
    const portId = await findPortId(city);
    await scene.createShow({ portId, startsAt: '2099-07-11T18:00:00Z' });

    await renderTab('Shows', {
      session: await fixtures.createListener({ portId }),
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test("large text enlarges the status of My Money's chart", async () => {
  setFontScale(2);

  await renderLink('money', { session: await fixtures.createListener() });

  expect(await screen.findByText(/^Estimate until/)).toHaveProp(
    'allowFontScaling',
    true,
  );
});
