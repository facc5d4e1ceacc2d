import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import type { Goal } from '@/lib/goals/goal';

import { CoverArt } from './CoverArt';

interface CoverOptionGridProps {
  label: string;
  options: { label: string; cover: Goal['cover']; isSelected: boolean }[];
  onSelect: (cover: Goal['cover']) => void;
}

/** Cover previews to choose from, six in a row. */
export function CoverOptionGrid({ label, options, onSelect }: CoverOptionGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.isSelected}
          onPress={() => {
            void Haptics.selectionAsync();
            onSelect(option.cover);
          }}
          style={[styles.option, option.isSelected && styles.selected]}
        >
          <View style={styles.preview}>
            <CoverArt cover={option.cover} iconSize={20} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '16.6%',
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.field + 4,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  preview: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
}));
