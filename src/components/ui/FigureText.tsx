import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';

import { AppText, type AppTextProps } from './AppText';
import { estimateTextWidth } from './estimateTextWidth';
import { useFittedScale } from './useFittedScale';

interface FigureTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'align'> {
  /** A muted unit after the figure, such as `/mo`. */
  suffix?: string;
  children: string;
}

/** A formatted figure that shrinks to fit on one line. Its parent must have a definite width. */
export function FigureText({
  variant = 'amount',
  suffix = '',
  children,
  ...textProps
}: FigureTextProps): ReactElement {
  const textWidth = estimateTextWidth(children, variant) + estimateTextWidth(suffix, 'body');
  const { scale, onLayout } = useFittedScale(textWidth);

  return (
    <View style={styles.container} onLayout={onLayout}>
      <AppText
        {...textProps}
        variant={variant}
        style={{ fontSize: TEXT_STYLES[variant].fontSize * scale }}
      >
        {children}
        {suffix !== '' && (
          <AppText
            color="textMuted"
            style={{
              fontSize: 13 * scale,
              lineHeight: TEXT_STYLES[variant].lineHeight,
              letterSpacing: 0,
            }}
          >
            {` ${suffix}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
