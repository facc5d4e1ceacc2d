import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface UnitSwitchProps {
  text: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The suffix of a field that has two units. */
export function UnitSwitch({ text, accessibilityLabel, onPress }: UnitSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={11}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      style={styles.pill}
    >
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
      <Icon name="swap-vertical" size={11} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -SPACING.xs,
    paddingHorizontal: 7,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
