import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_CONTENT_WIDTH } from '@/constants/layout';
import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'money', label: 'Money', icon: 'wallet' },
  { routeName: 'activity', label: 'Activity', icon: 'receipt' },
  { routeName: 'budget', label: 'Budget', icon: 'pie-chart' },
  { routeName: 'plan', label: 'Plan', icon: 'compass' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'textPrimary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText
              variant="captionBold"
              color={color}
              maxFontSizeMultiplier={MAXIMUM_GRAPHIC_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    maxWidth: MAXIMUM_CONTENT_WIDTH / TABS.length,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
}));
