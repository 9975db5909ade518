const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a module on its first use, so Home starts without the other screens. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
