import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  small: { diameter: 40, strokeWidth: 3.5, fontSize: 11 },
  footer: { diameter: 52, strokeWidth: 5, fontSize: 14 },
  medium: { diameter: 84, strokeWidth: 8, fontSize: 20 },
  large: { diameter: 116, strokeWidth: 11, fontSize: 28 },
};

interface ProgressRingProps {
  fraction: number;
  size: keyof typeof SIZES;
  color: ColorToken;
  /** The figure in the center. */
  label: string;
  caption?: string;
  /** Position of a tick, such as a target. */
  markerFraction?: number;
}

/** Drawn with SVG because rings appear in list rows, where each Skia canvas costs a GPU surface. */
export function ProgressRing({
  fraction,
  size,
  color,
  label,
  caption,
  markerFraction,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, strokeWidth, fontSize } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View
      accessible
      aria-label={caption ? `${label} ${caption}` : label}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.border} />
        <AnimatedCircle
          {...circleProps}
          animatedProps={arcProps}
          stroke={colors[color]}
          strokeDasharray={circumference}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
        {markerFraction !== undefined && (
          <Line
            x1={center}
            x2={center}
            y1={0}
            y2={strokeWidth + 4}
            stroke={colors.primary}
            strokeWidth={2}
            transform={`rotate(${markerFraction * 360} ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText
        variant="amountMedium"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" allowFontScaling={false}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
