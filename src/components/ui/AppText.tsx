import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAXIMUM_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/app/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorToken>> = {
  body: 'textSecondary',
  tableCell: 'textSecondary',
  caption: 'textMuted',
  overline: 'textMuted',
  axis: 'textMuted',
};

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const token = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[token], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
