import { useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { MAXIMUM_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/app/useTheme';

const GLOW_CENTER_Y = 100;
const GLOW_RADIUS = 270;
/** Above this text scale a pinned footer would leave too little room, so it scrolls. */
const MAXIMUM_PINNED_FONT_SCALE = 1.3;

interface BrandScreenProps {
  /** Pinned over the top left corner. */
  cornerControl?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen under a green glow. `children` fill its height and set their own gutters. */
export function BrandScreen({ cornerControl, footer, children }: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const gradientId = useId();
  const isFooterPinned = fontScale <= MAXIMUM_PINNED_FONT_SCALE;
  const footerView = (
    <View style={[styles.column, styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
  );

  return (
    <View style={styles.screen}>
      <Svg aria-hidden width={width} height={GLOW_CENTER_Y + GLOW_RADIUS} style={styles.glow}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={width / 2}
            cy={GLOW_CENTER_Y}
            r={GLOW_RADIUS}
          >
            <Stop offset={0} stopColor={colors.positiveFill} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.positiveFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.corner, { marginTop: insets.top }]}>{cornerControl}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.column, styles.content]}>{children}</View>
        {!isFooterPinned && footerView}
      </ScrollView>
      {isFooterPinned && footerView}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute' },
  corner: { position: 'absolute', zIndex: 1, top: SPACING.md, left: SPACING.lg },
  content: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAXIMUM_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
