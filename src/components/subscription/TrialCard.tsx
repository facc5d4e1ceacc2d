import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { useToday } from '@/hooks/app/useToday';
import { useTrial } from '@/hooks/subscription/useTrial';
import { formatShortDate } from '@/lib/dates/formatDate';
import { TRIAL_DAY_COUNT } from '@/lib/subscription/trial';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';

/** The days left in the trial, with one tally mark for each day. */
export function TrialCard(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { daysLeft, lastDate, summary } = useTrial();
  return (
    <Surface>
      <Row wraps gap="xs" justify="space-between">
        <AppText variant="rowTitle">{summary}</AppText>
        <AppText variant="caption">
          {daysLeft > 0 ? 'Ends' : 'Ended'} {formatShortDate(lastDate, today)}
        </AppText>
      </Row>
      <View aria-hidden style={styles.marks}>
        {range(TRIAL_DAY_COUNT).map((dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.mark, dayIndex >= TRIAL_DAY_COUNT - daysLeft && styles.remainingMark]}
          />
        ))}
      </View>
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
  mark: { width: 5, height: 20, borderRadius: RADIUS.full, backgroundColor: colors.border },
  remainingMark: { backgroundColor: colors.positiveFill },
}));
