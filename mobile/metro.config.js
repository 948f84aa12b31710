const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines the app's config into a cached module, so another API_URL needs another cache. So does
// another checkout, since a cached DOM component holds its absolute path.
config.cacheVersion = `${__dirname} api:${process.env.API_URL ?? ''}`;

// expo-router's copy of this module loses count of the browser's Back, so that Forward starts the app anew.
const BROWSER_HISTORY = join(
  dirname(require.resolve('@react-navigation/native/package.json')),
  'lib/module/createMemoryHistory.js',
);

config.resolver.resolveRequest = (context, name, platform) => {
  const fromRouter = context.originModulePath.split(/[/\\]/).includes('expo-router');
  if (name === './createMemoryHistory' && fromRouter) return { type: 'sourceFile', filePath: BROWSER_HISTORY };
  return context.resolveRequest(context, name, platform);
};

// A module runs when it is first used, not when it is imported, so the first screen waits only for its own code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
