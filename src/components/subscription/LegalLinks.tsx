import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openLink } from '@/hooks/app/openLink';
import { useServices } from '@/hooks/app/useServices';

import { TextButton } from '../ui/TextButton';

/** In a build without `privacyUrl`, the privacy link opens the app's own Privacy screen. */
export function LegalLinks(): ReactElement {
  const { termsUrl, privacyUrl } = useServices().buildSettings;
  return (
    <>
      {termsUrl ? (
        <TextButton label="Terms" color="textMuted" onPress={() => openLink(termsUrl)} />
      ) : null}
      <TextButton
        label="Privacy"
        color="textMuted"
        onPress={() => (privacyUrl ? openLink(privacyUrl) : router.push('/settings/privacy'))}
      />
    </>
  );
}
