const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const {
  BUILD_SETTING_NAMES,
  validateReleaseSettings,
} = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);
const rootPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key ignores the environment, so a changed setting would keep its old value.
  cacheVersion: JSON.stringify(
    BUILD_SETTING_NAMES.map(name => process.env[name]),
  ),
  resolver: {
    // These hold tens of thousands of files that Metro would otherwise crawl and watch.
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${rootPattern}/(server|output|vendor|ios/Pods)/`),
    ].flat(),
  },
  transformer: {
    // Called once per bundle, by both Gradle's and Xcode's builds.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        validateReleaseSettings(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
