// The owner must replace each reserved .example address before a release.
export const UPDATE_URL = 'https://kinor.example/version.json';
export const CONTACT_EMAIL = 'contact@kinor.example';
// The form is https://apps.apple.com/app/id<Apple ID>.
export const APP_STORE_URL = 'https://app-store.example/app/id0000000000';
// The form is https://play.google.com/store/apps/details?id=<application ID>.
export const PLAY_STORE_URL =
  'https://play-store.example/store/apps/details?id=app.kinor.tehillim';
