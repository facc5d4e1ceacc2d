import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampBoxLeft } from '@/components/charts/chartLayout';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { formatDollars } from '@/lib/money/formatMoney';
import type { SpendingPoint } from '@/lib/retirement/analysis/spending';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import type { ChartLayout } from '../../charts/chartLayout';
import { HorizontalDragArea } from '../../ui/HorizontalDragArea';
import { Icon } from '../../ui/Icon';

const HANDLE_SIZE = 28;
const TOOLTIP_WIDTH = 48;
const TOOLTIP_HEIGHT = 24;
/** The distance between the centers of the handle and its tooltip. */
const TOOLTIP_OFFSET = 36;

interface SpendingHandleProps {
  layout: ChartLayout;
  point: SpendingPoint;
  /** Receives the amount under the finger. */
  onDrag: (monthlySpend: number) => void;
  onStep: (direction: 1 | -1) => void;
}

/** The draggable point of the success-by-spending curve. */
export function SpendingHandle({
  layout,
  point,
  onDrag,
  onStep,
}: SpendingHandleProps): ReactElement {
  const styles = useStyles();
  const x = layout.xScale(point.monthlySpend);
  const y = layout.yScale(point.successRate);
  const tooltipY = y - TOOLTIP_OFFSET >= 0 ? y - TOOLTIP_OFFSET : y + TOOLTIP_OFFSET;
  return (
    <HorizontalDragArea
      label="Monthly spending"
      valueText={`${formatDollars(point.monthlySpend)}, ${formatSuccessRate(point.successRate)} success`}
      onDrag={(dragX) => onDrag(layout.xScale.invert(dragX))}
      onStep={onStep}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.rule, { left: x - 0.5, top: y, height: layout.plot.bottom - y }]} />
      <View style={[styles.handle, { left: x - HANDLE_SIZE / 2, top: y - HANDLE_SIZE / 2 }]}>
        <Icon name="code-outline" size={16} color="onPrimary" />
      </View>
      <View
        style={[
          styles.tooltip,
          { left: clampBoxLeft(layout, x, TOOLTIP_WIDTH), top: tooltipY - TOOLTIP_HEIGHT / 2 },
        ]}
      >
        <AppText variant="amountSmall" color="onPrimary" allowFontScaling={false}>
          {formatSuccessRate(point.successRate)}
        </AppText>
      </View>
    </HorizontalDragArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { position: 'absolute', width: 1, backgroundColor: colors.primary },
  tooltip: {
    position: 'absolute',
    width: TOOLTIP_WIDTH,
    height: TOOLTIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
    backgroundColor: colors.primary,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
