import Constants from 'expo-constants';

/** Values fixed at build time. `app.config.ts` validates them; a build may omit the optional ones. */
export interface BuildSettings {
  appVersion: string;
  supportEmail?: string;
  termsUrl?: string;
  privacyUrl?: string;
}

export function readBuildSettings(): BuildSettings {
  return { appVersion: Constants.expoConfig?.version, ...Constants.expoConfig?.extra?.publisher };
}
