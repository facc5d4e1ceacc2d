import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { PillButton } from './PillButton';
import { Row } from './Row';
import { useHasLargeText } from './useHasLargeText';

export interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: Action;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText} justify="space-between" style={styles.header}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" align="right">
          {caption}
        </AppText>
      ) : null}
      {action && <PillButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: SPACING.xs, paddingLeft: SPACING.xs } });
