import Constants from 'expo-constants';

import type { PublisherSettings } from './publisherSettings';

export interface BuildSettings extends PublisherSettings {
  appVersion: string;
}

/** Reads the values that `app.config.ts` validated at build time. */
export function readBuildSettings(): BuildSettings {
  return { appVersion: Constants.expoConfig?.version, ...Constants.expoConfig?.extra?.publisher };
}
