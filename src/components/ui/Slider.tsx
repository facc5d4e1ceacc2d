import { bisectCenter } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { HorizontalDragArea } from './HorizontalDragArea';

const THUMB_SIZE = 28;
const LABEL_WIDTH = 40;

interface SliderProps {
  label: string;
  /** The selectable values, ascending. */
  stops: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Slider({ label, stops, value, formatValue, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scale = scaleLinear(
    [stops[0], stops[stops.length - 1]],
    [THUMB_SIZE / 2, width - THUMB_SIZE / 2],
  );

  function selectStop(index: number): void {
    if (index < 0 || index >= stops.length || stops[index] === value) return;
    void Haptics.selectionAsync();
    onChange(stops[index]);
  }

  return (
    <HorizontalDragArea
      label={label}
      valueText={formatValue(value)}
      onDrag={(x) => selectStop(bisectCenter(stops, scale.invert(x)))}
      onStep={(direction) => selectStop(bisectCenter(stops, value) + direction)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: scale(value) }]} />
      </View>
      <View style={[styles.thumb, { left: scale(value) - THUMB_SIZE / 2 }]} />
      {stops.map((stop) => (
        <AppText
          key={stop}
          variant={stop === value ? 'axisBold' : 'axis'}
          align="center"
          allowFontScaling={false}
          style={[styles.stopLabel, { left: scale(stop) - LABEL_WIDTH / 2 }]}
        >
          {formatValue(stop)}
        </AppText>
      ))}
    </HorizontalDragArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: 50 },
  track: { marginTop: 10, borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.info },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  stopLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
}));
