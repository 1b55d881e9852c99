const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');

const envPath = join(__dirname, '.env');
const {API_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN} = {
  ...(existsSync(envPath) && parseEnv(readFileSync(envPath, 'utf8'))),
  ...process.env,
};

/** The settings that react-native-dotenv inlines, for the Babel and Metro configs. */
module.exports = {API_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN};
