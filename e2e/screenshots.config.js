const baseConfig = require('./support/baseConfig');

module.exports = {
  ...baseConfig,
  testMatch: 'screenshots/*.js',
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 640 } } },
    { name: 'large-text', metadata: { fontScale: 2 } },
  ],
};
