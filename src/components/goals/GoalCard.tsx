import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import {
  describeNextStep,
  formatGoalDate,
  formatSavedAmount,
  formatTarget,
} from '@/lib/goals/formatGoal';
import type { GoalProgress } from '@/lib/goals/goalProgress';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { LinearProgress } from '../ui/LinearProgress';
import { Row } from '../ui/Row';
import { StatusBadge } from '../ui/StatusBadge';
import { Surface } from '../ui/Surface';
import { GoalCover } from './cover/GoalCover';
import { openGoal } from './openGoal';
import { STATUS_BADGES } from './statusBadges';

interface GoalCardProps {
  progress: GoalProgress;
  /** The card has a row to itself. */
  isWide: boolean;
}

export function GoalCard({ progress, isWide }: GoalCardProps): ReactElement {
  const { goal, percent, status } = progress;
  const badge = STATUS_BADGES[status];
  const savedText = formatSavedAmount(progress);
  const targetText = `of ${formatTarget(goal)}`;
  const dateText = formatGoalDate(goal);
  const nextStep = describeNextStep(progress);
  const labelParts = [goal.title, `${savedText} ${targetText}`, dateText, badge?.label, nextStep];

  return (
    <Surface
      isFlush
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => openGoal(goal.id)}
      style={styles.card}
    >
      <GoalCover goal={goal} size={isWide ? 'wide' : 'tile'} />
      {badge && (
        <View style={styles.badge}>
          <StatusBadge {...badge} />
        </View>
      )}
      <Column style={[styles.body, isWide && styles.wideBody]}>
        <Row align="baseline" justify="space-between">
          <AppText variant={isWide ? 'headline' : 'rowTitle'} numberOfLines={2}>
            {goal.title}
          </AppText>
          {isWide && (
            <AppText variant="caption" style={styles.date}>
              {dateText}
            </AppText>
          )}
        </Row>
        <View style={styles.amounts}>
          <AppText
            variant={isWide ? 'amountLarge' : 'amount'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {savedText}
          </AppText>
          <AppText variant="caption">{targetText}</AppText>
        </View>
        <Column gap="sm" style={styles.footer}>
          <LinearProgress fraction={percent / 100} accessibilityLabel="Progress" />
          <Row align="flex-start" justify="space-between">
            <AppText variant="caption">{isWide ? nextStep : dateText}</AppText>
            <AppText variant="caption" style={styles.percent}>
              {percent}%
            </AppText>
          </Row>
        </Column>
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  body: { flexGrow: 1, padding: SPACING.md },
  wideBody: { padding: SPACING.lg },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  footer: { marginTop: 'auto', paddingTop: 6 },
  date: { flexShrink: 0, maxWidth: '50%' },
  percent: { flexShrink: 0 },
});
