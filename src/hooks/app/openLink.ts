import { Linking } from 'react-native';

import { showSnackbar } from '@/stores/snackbarStore';

/** Opens `url` outside the app and reports a failure. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showSnackbar({ text: 'That page couldn’t be opened on this phone.', isError: true }),
  );
}
