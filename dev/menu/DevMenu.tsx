import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/app/useServices';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { DEV_ACTIONS_BY_SECTION, type DevAction } from './devActions';

/** A handle on the right edge that opens the list of dev actions. */
export function DevMenu(): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function selectAction(action: DevAction): Promise<void> {
    await action.runAction(services);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.menu]}
      contentContainerStyle={styles.content}
    >
      <AppText variant="title">Dev menu</AppText>
      {Object.entries(DEV_ACTIONS_BY_SECTION).map(([section, actions]) => (
        <Column key={section} gap="sm">
          <AppText variant="overline">{section}</AppText>
          <Row wraps>
            {actions.map((action) => (
              <Chip
                key={action.label}
                label={action.label}
                onPress={() => void selectAction(action)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <ActionButton label="Close" onPress={() => setIsOpen(false)} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: { position: 'absolute', top: '45%', right: 0, padding: 6 },
  handleBar: {
    width: 4,
    height: 44,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  menu: { backgroundColor: colors.background },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xxl },
}));
