import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/app/navigateBack';

import { AppText } from './AppText';
import { Column } from './Column';
import type { Action } from './controlTypes';
import { IconButton } from './IconButton';
import { Row } from './Row';

const BACK_ACTION: Required<Action> = {
  label: 'Back',
  icon: 'chevron-back',
  onPress: navigateBack,
};

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leadingAction?: Required<Action>;
  action?: Required<Action>;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  leadingAction = BACK_ACTION,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <IconButton {...leadingAction} />
      <Column fills style={styles.titles}>
        <AppText variant="headline" role="heading" align="center" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={styles.actionSlot}>{action && <IconButton {...action} />}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  titles: { gap: 0 },
  actionSlot: { width: 40 },
});
