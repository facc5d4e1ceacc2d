import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const LEADING_ICON_SIZE = 40;

interface LeadingIconProps {
  icon?: IconName;
  /** Up to 4 characters, shown when there is no `icon`. */
  text?: string;
  tone?: Tone;
}

export function LeadingIcon({ icon, text, tone = 'neutral' }: LeadingIconProps): ReactElement {
  const { colors } = useTheme();
  const tokens = TONE_TOKENS[tone];
  return (
    <View style={[styles.well, { backgroundColor: colors[tokens.surface] }]}>
      {icon ? (
        <Icon name={icon} color={tokens.text} />
      ) : (
        <AppText variant="axisBold" color={tokens.text} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: LEADING_ICON_SIZE,
    height: LEADING_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
