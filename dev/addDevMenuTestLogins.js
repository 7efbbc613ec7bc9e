import { DevSettings } from 'react-native';
import { createFixtureClient } from './createFixtureClient';
import { switchSession } from './switchSession';
import { TEST_LOGINS } from './testLogins';

/** Adds an item to React Native's Dev Menu for each test login. */
export function addDevMenuTestLogins(serverUrl) {
  const fixtures = createFixtureClient(serverUrl);
  for (const { label, email } of Object.values(TEST_LOGINS)) {
    DevSettings.addMenuItem(`Sign in: ${label}`, async () =>
      switchSession(await fixtures.postFixture('session', { email })),
    );
  }
}
