import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/app/useTheme';

import { Icon } from './Icon';

/** The mark of a selectable row. The row has the `checkbox` role and handles the press. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
