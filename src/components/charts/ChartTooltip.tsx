import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { clampBoxLeft, type ChartLayout } from './chartLayout';

const TEXT_PROPS = {
  color: 'onPrimary',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAXIMUM_GRAPHIC_FONT_SCALE,
} as const;

export interface TooltipContent {
  title: string;
  rows: { label: string; value: string }[];
}

interface ChartTooltipProps extends TooltipContent {
  layout: ChartLayout;
  x: number;
}

/** A vertical rule at `x`, under a box of exact values that stays inside the chart. */
export function ChartTooltip({ layout, x, title, rows }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { top, bottom } = layout.plot;
  return (
    <>
      <View style={[styles.rule, { left: x - 0.5, top, height: bottom - top }]} />
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[
          styles.box,
          {
            top: top - SPACING.sm,
            maxWidth: layout.width,
            transform: [{ translateX: clampBoxLeft(layout, x, width) }],
          },
        ]}
      >
        <AppText {...TEXT_PROPS} variant="captionBold">
          {title}
        </AppText>
        {rows.map(({ label, value }, index) => (
          <Row key={index} gap="md" justify="space-between">
            <AppText {...TEXT_PROPS} variant="axis">
              {label}
            </AppText>
            <AppText {...TEXT_PROPS} variant="axisBold" style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { position: 'absolute', width: 1, backgroundColor: colors.primary },
  box: {
    position: 'absolute',
    left: 0,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: SPACING.sm,
    backgroundColor: colors.primary,
  },
  value: { flexShrink: 0 },
}));
