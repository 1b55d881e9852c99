/** Build-time values as react-native-dotenv inlines them. See .env.example. */
export interface RawSettings {
  apiUrl?: string;
  sentryDsn?: string;
  googleMapsApiKey?: string;
}

export interface PhoneSettings {
  /** Has no trailing slash. */
  apiUrl: string;
  sentryDsn?: string;
  /** Android crashes if a map mounts without the key. iOS uses Apple Maps, which needs none. */
  hasGoogleMapsKey: boolean;
}

const HTTP_URL = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

export function parseSettings(
  {apiUrl = '', sentryDsn, googleMapsApiKey}: RawSettings,
  {allowHttp}: {allowHttp: boolean},
): PhoneSettings {
  if (!HTTP_URL.test(apiUrl)) {
    throw new Error(
      `API_URL must be the server's URL, but is "${apiUrl}". See .env.example.`,
    );
  }
  if (!allowHttp && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use https in a release build, but is "${apiUrl}".`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    sentryDsn: sentryDsn || undefined,
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
  };
}
