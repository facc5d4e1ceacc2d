import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getToday } from '@/hooks/app/useToday';
import { TRIAL_DAY_COUNT } from '@/lib/subscription/trial';
import { useSettingsStore } from '@/stores/settingsStore';

import { BrandScreen } from '../brand/BrandScreen';
import { Logo } from '../brand/Logo';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { LeadingIcon } from '../ui/LeadingIcon';
import { Row } from '../ui/Row';
import { TallyIllustration } from './TallyIllustration';

/** On a shorter screen the illustration would push the privacy points out of view. */
const MINIMUM_ILLUSTRATED_HEIGHT = 740;

const PRIVACY_POINTS = [
  {
    icon: 'key-outline',
    title: 'No sign-in, no bank link',
    detail: 'You import your own statements.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Your data stays on this phone',
    detail: 'Statements are never uploaded. No ads.',
  },
  {
    icon: 'cloud-done-outline',
    title: 'Synced to your own cloud',
    detail: 'Encrypted, and private to your account.',
  },
] as const;

function startTrial(): void {
  useSettingsStore.setState({ trialStart: getToday() });
}

export function OnboardingScreen(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <BrandScreen
      footer={
        <>
          <ActionButton label={`Start ${TRIAL_DAY_COUNT} days free`} onPress={startTrial} />
          <AppText variant="caption" align="center">
            Every feature included. No payment needed to start.
          </AppText>
        </>
      }
    >
      <Row gap="md" style={styles.wordmark}>
        <Logo size={50} />
        <AppText variant="title">Longtally</AppText>
      </Row>
      <View style={styles.body}>
        {height >= MINIMUM_ILLUSTRATED_HEIGHT && <TallyIllustration />}
        <Column gap="xl" style={styles.text}>
          <Column gap="sm">
            <AppText variant="display" role="heading">
              See how long your money will last.
            </AppText>
            <AppText variant="bodyLarge" color="textSecondary">
              Your budget, net worth and retirement plan, seen by no one but you.
            </AppText>
          </Column>
          <Column gap="lg">
            {PRIVACY_POINTS.map(({ icon, title, detail }) => (
              <Row key={title} gap="md" accessible>
                <LeadingIcon icon={icon} />
                <Column fills>
                  <AppText variant="rowTitle">{title}</AppText>
                  <AppText variant="caption">{detail}</AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Column>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  body: { flexGrow: 1, justifyContent: 'center' },
  text: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
