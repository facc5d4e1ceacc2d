import type { BuildSettings } from '@/services/settings/buildSettings';

/** `.example` is a reserved domain, so these addresses reach no one. */
export const FAKE_BUILD_SETTINGS: BuildSettings = {
  appVersion: '1.0.0',
  supportEmail: 'support@publisher.example',
  termsUrl: 'https://publisher.example/terms',
  privacyUrl: 'https://publisher.example/privacy',
};
