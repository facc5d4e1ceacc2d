import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';
import { runSyncAction } from '@/hooks/sync/runSyncAction';
import { useSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface RecoveryCodeSheetProps {
  code: string;
  onClose: () => void;
}

export function RecoveryCodeSheet({ code, onClose }: RecoveryCodeSheetProps): ReactElement {
  const { colors } = useTheme();
  const { markRecoveryCodeSaved } = useSyncCoordinator();
  const [isCopied, setIsCopied] = useState(false);

  async function copyCode(): Promise<void> {
    setIsCopied(await Clipboard.setStringAsync(code));
  }

  function confirmSaved(): void {
    void runSyncAction(markRecoveryCodeSaved);
    onClose();
  }

  return (
    <Sheet title="Your recovery code" onClose={onClose}>
      <AppText>
        A new phone may ask for this code to unlock your data. Keep it in a password manager or on
        paper. No one can reset it for you.
      </AppText>
      <Row
        wraps
        accessible
        aria-label={[...code].join(' ')}
        style={[styles.code, { backgroundColor: colors.surfaceRaised }]}
      >
        {code.split('-').map((group, index) => (
          <AppText key={index} variant="amount" align="center" style={styles.group}>
            {group}
          </AppText>
        ))}
      </Row>
      <ActionButton
        label={isCopied ? 'Copied' : 'Copy code'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        onPress={() => void runSyncAction(copyCode)}
      />
      <ActionButton label="I’ve saved it" onPress={confirmSaved} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { columnGap: 0, padding: SPACING.lg, borderRadius: RADIUS.field },
  group: { minWidth: '25%', paddingHorizontal: SPACING.xs, letterSpacing: 1 },
});
