import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';

/** Opens a mail draft that names only the app and system versions. Rejects without a mail app. */
export async function openSupportDraft(address: string, appVersion: string): Promise<void> {
  const subject = 'Longtally support';
  const body = `\r\n\r\nLongtally ${appVersion} (${Platform.OS} ${Platform.Version})`;
  // On iOS the composer needs an Apple Mail account, whereas mailto: opens any mail app.
  if (await isAvailableAsync()) {
    await composeAsync({ recipients: [address], subject, body });
  } else {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    await Linking.openURL(`mailto:${address}?${query}`);
  }
}
