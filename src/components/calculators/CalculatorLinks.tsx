import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { GridRow } from '../ui/GridRow';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Surface } from '../ui/Surface';
import { CALCULATOR_TABS } from './calculatorTabs';

export function CalculatorLinks(): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader title="Calculators" />
      <GridRow minimumColumnWidth={64}>
        {CALCULATOR_TABS.map(({ name, label, icon }) => (
          <Surface
            key={name}
            accessibilityLabel={`${label} calculator`}
            onPress={() => router.push(`/calculators/${name}`)}
            style={styles.tile}
          >
            <Icon name={icon} size={22} />
            <AppText variant="captionBold" align="center">
              {label}
            </AppText>
          </Surface>
        ))}
      </GridRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
});
