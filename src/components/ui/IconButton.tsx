import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import type { Action } from './controlTypes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<Action> {
  isDisabled?: boolean;
}

/** A round button that shows `icon` and gives `label` to screen readers. */
export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color="textPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
