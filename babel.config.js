const { BUILD_SETTING_NAMES } = require('./scripts/buildSettings');

module.exports = api => {
  // A phone has no environment to read at run time. Jest does, so it is left alone.
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const inlineBuildSettings = [
    'transform-inline-environment-variables',
    { include: BUILD_SETTING_NAMES },
  ];

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...(isMetro ? [inlineBuildSettings] : []),
      'react-native-worklets/plugin',
    ],
  };
};
