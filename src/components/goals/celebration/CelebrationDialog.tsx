import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Overlay } from '@/components/ui/Overlay';
import { StrongText } from '@/components/ui/StrongText';
import { Surface } from '@/components/ui/Surface';
import { RADIUS, SPACING } from '@/constants/layout';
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
    <Overlay onDismiss={onClose}>
      <View role="alertdialog" aria-label="Goal reached" style={styles.container}>
        <Surface isFlush style={styles.dialog}>
          <ScrollView bounces={false}>
            <GoalCover goal={goal} size="wide" />
            <Column gap="xl" style={styles.content}>
              <Column gap="sm" align="center">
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
            </Column>
          </ScrollView>
        </Surface>
      </View>
      {!isMotionReduced && <Confetti />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { marginTop: -TROPHY_SIZE / 2, padding: SPACING.xl, paddingTop: 0 },
});
