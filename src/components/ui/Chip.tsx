import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected?: boolean;
  /** Shares the free space of its row, and needs less padding when there is none. */
  fills?: boolean;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, trailingIcon, isSelected = false, role = 'button', onPress } = props;
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      style={[styles.chip, props.fills && styles.filling, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 32,
    minWidth: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filling: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
