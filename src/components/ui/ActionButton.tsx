import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MINIMUM_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surfaceRaised', text: 'textPrimary' },
  destructive: { background: 'negativeSurface', text: 'negative' },
} satisfies Record<string, Record<string, ColorToken>>;

const SIZES = {
  regular: { minHeight: 52, paddingHorizontal: 20, iconSize: 18, textVariant: 'button' },
  small: { minHeight: 36, paddingHorizontal: 14, iconSize: 16, textVariant: 'label' },
  pill: { minHeight: 28, paddingHorizontal: 12, iconSize: 14, textVariant: 'captionBold' },
} as const;

interface ActionButtonProps extends Action {
  variant?: keyof typeof VARIANT_TOKENS;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, icon, onPress, variant = 'primary', size = 'regular', isDisabled, isBusy } = props;
  const { colors } = useTheme();
  const { background, text } = VARIANT_TOKENS[variant];
  const { minHeight, paddingHorizontal, iconSize, textVariant } = SIZES[size];

  function handlePress(): void {
    if (variant === 'primary') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (MINIMUM_TOUCH_SIZE - minHeight) / 2)}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight, paddingHorizontal, backgroundColor: colors[background] },
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={text} />}
      <AppText variant={textVariant} color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
