import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/app/useTheme';

interface StrongTextProps {
  color?: ColorToken;
  children: ReactNode;
}

/** Emphasizes part of the enclosing `AppText`. */
export function StrongText({ color = 'textPrimary', children }: StrongTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text style={{ fontFamily: TEXT_STYLES.headline.fontFamily, color: colors[color] }}>
      {children}
    </Text>
  );
}
