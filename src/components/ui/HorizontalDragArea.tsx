import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HorizontalDragAreaProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  label: string;
  valueText?: string;
  /** Receives the x coordinate of a tap or of each drag movement, relative to this view. */
  onDrag: (x: number) => void;
  /** Receives the direction of a screen reader's adjustment. */
  onStep: (direction: 1 | -1) => void;
}

/** An adjustable area for sliders and charts. A vertical drag still scrolls the screen. */
export function HorizontalDragArea({
  label,
  valueText,
  onDrag,
  onStep,
  ...viewProps
}: HorizontalDragAreaProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onDrag(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(6)
    .onStart(({ x }) => onDrag(x));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        {...viewProps}
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      />
    </GestureDetector>
  );
}
