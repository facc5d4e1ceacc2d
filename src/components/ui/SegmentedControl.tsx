import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './controlTypes';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

/** Selects one of up to 4 options. `label` is for screen readers only. */
export function SegmentedControl<Value extends string | number>(
  props: SelectionProps<Value>,
): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => {
              void Haptics.selectionAsync();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              { flexBasis: hasLargeText ? 'auto' : 0 },
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'textPrimary' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  selected: { backgroundColor: colors.surfaceSelected },
}));
