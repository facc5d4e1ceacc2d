import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';

const STEP_LABELS = ['File', 'Preview', 'Done'] as const;

export type StepLabel = (typeof STEP_LABELS)[number];

export function StepIndicator({ currentLabel }: { currentLabel: StepLabel }): ReactElement {
  const { colors } = useTheme();
  const currentIndex = STEP_LABELS.indexOf(currentLabel);
  return (
    <Row
      accessible
      aria-label={`Step ${currentIndex + 1} of ${STEP_LABELS.length}, ${currentLabel}`}
      align="flex-start"
      style={styles.steps}
    >
      {STEP_LABELS.map((label, index) => (
        <Column key={label} fills gap="xs">
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.primary : colors.border },
            ]}
          />
          <AppText variant={index === currentIndex ? 'captionBold' : 'caption'}>
            {index + 1}. {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { paddingBottom: SPACING.md },
  bar: { height: 4, borderRadius: RADIUS.full },
});
