import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** The header of a tab root. */
export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText
        variant="largeTitle"
        role="heading"
        maxFontSizeMultiplier={MAXIMUM_GRAPHIC_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="search-outline" label="Search" onPress={() => router.push('/search')} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  title: { flexGrow: 1 },
});
