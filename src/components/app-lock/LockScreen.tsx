import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { unlockApp, useAppLockStore } from '@/stores/appLockStore';

import { ActionButton } from '../ui/ActionButton';
import { PrivacyCover } from './PrivacyCover';

export function LockScreen(): ReactElement {
  const { deviceLock } = useServices();
  const isAuthenticating = useAppLockStore((state) => state.isAuthenticating);

  // Neither the keyboard nor Android's back button may act on the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <PrivacyCover
      title="Longtally is locked"
      footer={
        <ActionButton
          label="Unlock"
          icon="lock-open-outline"
          isBusy={isAuthenticating}
          onPress={() => void unlockApp(deviceLock)}
        />
      }
    />
  );
}
