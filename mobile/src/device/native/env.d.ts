/** Babel inlines these from mobile/.env and the build's environment. See .env.example. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const GOOGLE_MAPS_ANDROID_API_KEY: string | undefined;
  export const GOOGLE_MAPS_IOS_API_KEY: string | undefined;
  export const BUGSNAG_API_KEY: string | undefined;
}
