const phoneEnv = require('./phoneEnv');

module.exports = api => {
  // Fails the build of an app that parseSettings would stop at launch.
  if (api.env('production') && !phoneEnv.API_URL?.startsWith('https://')) {
    throw new Error(
      `A release build needs an https API_URL, but got "${phoneEnv.API_URL ?? ''}". See .env.example.`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      ['module:react-native-dotenv', {allowlist: Object.keys(phoneEnv)}],
    ],
  };
};
