import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAXIMUM_CONTENT_WIDTH, MINIMUM_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { resetCalculator } from '@/stores/calculatorStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { AppText } from '../ui/AppText';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Touchable } from '../ui/Touchable';
import { CALCULATOR_TABS } from './calculatorTabs';

/** The header and the tabs above every calculator. */
export function CalculatorTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const routeName = state.routes[state.index].name;
  const selectedTab = CALCULATOR_TABS.find(({ name }) => name === routeName) ?? CALCULATOR_TABS[0];

  function resetSelectedTab(): void {
    const undoReset = resetCalculator(selectedTab.name);
    showSnackbar({
      text: `${selectedTab.label} was reset.`,
      action: { label: 'Undo', onPress: undoReset },
    });
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <ScreenHeader
          title="Calculators"
          action={{ label: 'Reset', icon: 'refresh-outline', onPress: resetSelectedTab }}
        />
        <ScrollView
          horizontal
          role="tablist"
          bounces={false}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {CALCULATOR_TABS.map((tab) => (
            <Touchable
              key={tab.name}
              role="tab"
              aria-selected={tab === selectedTab}
              onPress={() => {
                Keyboard.dismiss();
                navigation.navigate(tab.name);
              }}
              style={[styles.tab, tab === selectedTab && styles.selectedTab]}
            >
              <AppText
                variant="rowTitle"
                color={tab === selectedTab ? 'textPrimary' : 'textMuted'}
                style={styles.label}
              >
                {tab.label}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { width: '100%', maxWidth: MAXIMUM_CONTENT_WIDTH, paddingHorizontal: SPACING.lg },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.background,
  },
  selectedTab: { borderBottomColor: colors.primary },
  label: { fontSize: 14 },
}));
