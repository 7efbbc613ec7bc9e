const baseConfig = require('./support/baseConfig');

module.exports = {
  ...baseConfig,
  testMatch: '**/*.spec.js',
  use: { ...baseConfig.use, screenshot: 'only-on-failure' },
};
