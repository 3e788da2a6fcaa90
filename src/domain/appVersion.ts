/** Equals `version` in package.json, which Metro would otherwise bundle whole. */
export const APP_VERSION = '1.0.0';
