const which = require('which');

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = {
  globalSetup: require.resolve('./globalSetup'),
  outputDir: '../output/playwright',
  reporter: 'list',
  workers: 2,
  timeout: 120 * 1000,
  expect: { timeout: 15 * 1000 },
  use: {
    actionTimeout: 20 * 1000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
};
