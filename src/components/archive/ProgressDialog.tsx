import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Overlay } from '../ui/Overlay';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';

/** Blocks the screen during a task that cannot be cancelled. */
export function ProgressDialog({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay onDismiss={() => undefined}>
      <View style={styles.container}>
        <Surface>
          <Row gap="md" accessible aria-busy aria-live="polite" role="progressbar">
            <ActivityIndicator color={colors.textPrimary} />
            <AppText variant="rowTitle">{message}</AppText>
          </Row>
        </Surface>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
