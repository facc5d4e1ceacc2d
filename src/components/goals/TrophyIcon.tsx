import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { Icon } from '../ui/Icon';
import { LEADING_ICON_SIZE } from '../ui/LeadingIcon';

export function TrophyIcon({ size = LEADING_ICON_SIZE }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Icon name="trophy" size={size * 0.45} color="positiveFill" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 3.5,
    borderColor: colors.positiveFill,
    backgroundColor: colors.surface,
  },
}));
