import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_TOKENS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Column } from './Column';
import type { Action } from './controlTypes';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { TextButton } from './TextButton';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'alert-circle',
  negative: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, surface } = TONE_TOKENS[tone];
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[surface] }]}
    >
      <Icon name={icon} color={text} />
      <Column fills gap="xs" align="flex-start">
        {title ? <AppText variant="rowTitle">{title}</AppText> : null}
        <AppText>{message}</AppText>
        {action && <TextButton {...action} color={text} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACING.md, borderRadius: RADIUS.field } });
