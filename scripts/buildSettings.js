/** Environment variables that Babel inlines into the phone bundles. */
const BUILD_SETTING_NAMES = ['PORTSIDE_SERVER_URL', 'GOOGLE_MAPS_API_KEY'];

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#]+$/;

/** Throws unless `environment` holds the settings that a release bundle needs. */
function validateReleaseSettings(environment) {
  const serverUrl = environment.PORTSIDE_SERVER_URL ?? '';
  if (!HTTPS_ORIGIN_PATTERN.test(serverUrl)) {
    throw new Error(
      'A release build needs PORTSIDE_SERVER_URL set to an HTTPS origin with no path or ' +
        `trailing slash, such as https://portside.fm; got "${serverUrl}". See docs/release.md.`,
    );
  }
}

module.exports = { BUILD_SETTING_NAMES, validateReleaseSettings };
