import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { FigureText } from '../../ui/FigureText';
import { Row } from '../../ui/Row';

interface SolvedFieldProps {
  label: string;
  /** `null` when the question has no answer. */
  value: string | null;
}

/** Takes the position of the field that is being solved for. */
export function SolvedField({ label, value }: SolvedFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}, solved, ${value ?? 'no answer'}`} style={styles.frame}>
      <Column>
        <Row gap="xs" justify="space-between">
          <AppText variant="caption">{label}</AppText>
          {value !== null && <AppText variant="caption">Solved</AppText>}
        </Row>
        <FigureText color={value === null ? 'textMuted' : 'info'}>
          {value ?? 'No answer'}
        </FigureText>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.infoSurface,
  },
}));
