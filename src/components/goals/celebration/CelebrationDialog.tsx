import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Dialog } from '@/components/ui/Dialog';
import { StrongText } from '@/components/ui/StrongText';
import { SPACING } from '@/constants/layout';
import { formatTarget } from '@/lib/goals/formatGoal';
import type { Goal } from '@/lib/goals/goal';

import { GoalCover } from '../cover/GoalCover';
import { TrophyIcon } from '../TrophyIcon';
import { Confetti } from './Confetti';

const TROPHY_SIZE = 72;

interface CelebrationDialogProps {
  goal: Goal;
  onClose: () => void;
}

export function CelebrationDialog({ goal, onClose }: CelebrationDialogProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(`Goal reached: ${goal.title}`);
  }, [goal.title]);

  return (
    <Dialog
      accessibilityLabel="Goal reached"
      header={<GoalCover goal={goal} size="wide" />}
      foreground={!isMotionReduced && <Confetti />}
      onDismiss={onClose}
    >
      <Column gap="sm" align="center" style={styles.message}>
        <TrophyIcon size={TROPHY_SIZE} />
        <AppText variant="title" role="heading" align="center">
          Goal reached!
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          You saved <StrongText color="positive">{formatTarget(goal)}</StrongText> for{' '}
          <StrongText>{goal.title}</StrongText>.
        </AppText>
      </Column>
      <ActionButton label="Done" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Centers the trophy on the cover's lower edge.
  message: { marginTop: -SPACING.xl - TROPHY_SIZE / 2 },
});
