const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {withNativeWind} = require('nativewind/metro');
const phoneEnv = require('./phoneEnv');

const baseConfig = mergeConfig(getDefaultConfig(__dirname), {
  // Cached transforms contain the inlined settings.
  cacheVersion: JSON.stringify(phoneEnv),
});

const styledConfig = withNativeWind(baseConfig, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

module.exports = withSentryConfig(styledConfig, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
