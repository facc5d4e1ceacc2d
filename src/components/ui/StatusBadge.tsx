import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_TOKENS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, surface } = TONE_TOKENS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="captionBold" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
