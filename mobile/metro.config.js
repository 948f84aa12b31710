const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines the app's config into a cached module, so another API_URL needs another cache.
config.cacheVersion = `api:${process.env.API_URL ?? ''}`;

module.exports = config;
