import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/app/useServices';
import { setAppLockEnabled, useAppLockStore } from '@/stores/appLockStore';

import { Column } from '../ui/Column';
import { LeadingIcon } from '../ui/LeadingIcon';
import { Row } from '../ui/Row';
import { SwitchField } from '../ui/SwitchField';

export function AppLockCell(): ReactElement {
  const { deviceLock } = useServices();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  return (
    <Row gap="md" style={styles.cell}>
      <LeadingIcon icon="lock-closed-outline" />
      <Column fills>
        <SwitchField
          label="App lock"
          hint="Face, fingerprint or passcode"
          value={isEnabled}
          onChange={(value) => void setAppLockEnabled(deviceLock, value)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SPACING.lg, paddingVertical: 10 } });
