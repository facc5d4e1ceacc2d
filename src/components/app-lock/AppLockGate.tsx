import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutomaticLock } from '@/hooks/app-lock/useAutomaticLock';
import { useServices } from '@/hooks/app/useServices';
import { useAppLockStore } from '@/stores/appLockStore';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

/** Covers `children` while the app is locked. They stay mounted, so drafts and imports survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { deviceLock } = useServices();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const isLocked = useAppLockStore((state) => state.isLocked);
  const { isAppActive } = useAutomaticLock();
  const isCovered = isLocked || (isEnabled && !isAppActive);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void deviceLock.setAppSwitcherProtection(true);
    // On Android this rejects when the app unmounts because its activity was destroyed.
    return () => void deviceLock.setAppSwitcherProtection(false).catch(() => undefined);
  }, [deviceLock, isEnabled]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {isCovered && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen /> : <PrivacyCover title="Longtally" />}
        </View>
      )}
    </>
  );
}
