import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import type { PartToWholeProps } from './StackedBar';

const OUTER_RADIUS = 58;
const INNER_RADIUS = 43;

interface DonutChartProps extends PartToWholeProps {
  /** A short figure in the center. */
  label: string;
  caption: string;
}

export function DonutChart({
  segments,
  label,
  caption,
  accessibilityLabel,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const slices = pie().sortValues(null).padAngle(0.035)(visibleSegments.map(({ value }) => value));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.donut}>
      <Canvas style={styles.canvas}>
        <Group transform={[{ translateX: OUTER_RADIUS }, { translateY: OUTER_RADIUS }]}>
          {slices.map((slice, index) => (
            <Path
              key={index}
              path={arc()({ ...slice, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS }) ?? ''}
              color={colors[visibleSegments[index].color]}
            />
          ))}
        </Group>
      </Canvas>
      <AppText variant="amountMedium" allowFontScaling={false}>
        {label}
      </AppText>
      <AppText variant="caption" allowFontScaling={false}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: 2 * OUTER_RADIUS,
    height: 2 * OUTER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
