// Modules that Babel and Metro provide to phone.ts.

declare module '@env' {
  export const API_URL: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const SENTRY_DSN: string | undefined;
}

declare module '*.css';
