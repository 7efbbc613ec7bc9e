import { validateReleaseSettings } from '../../scripts/buildSettings';

test.each(['https://portside.fm', 'https://staging.portside.fm:8443'])(
  'a release build accepts the server URL %s',
  serverUrl => {
    const environment = { PORTSIDE_SERVER_URL: serverUrl };

    expect(() => validateReleaseSettings(environment)).not.toThrow();
  },
);

test.each([
  undefined,
  '',
  'portside.fm',
  'http://portside.fm',
  'https://portside.fm/',
])(
  'a release build rejects the server URL %p and names the variable',
  serverUrl => {
    const environment = { PORTSIDE_SERVER_URL: serverUrl };

    expect(() => validateReleaseSettings(environment)).toThrow(
      /needs PORTSIDE_SERVER_URL/,
    );
  },
);
