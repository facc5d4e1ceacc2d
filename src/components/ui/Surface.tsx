import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { Touchable } from './Touchable';

interface SurfaceProps {
  /** Removes the padding and the gap between children, for cells and tables. */
  isFlush?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card. With `onPress`, the whole card is one button. */
export function Surface({ isFlush, onPress, style, ...viewProps }: SurfaceProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
