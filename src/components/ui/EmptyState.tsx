import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Column';
import type { Action } from './controlTypes';
import type { IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Surface } from './Surface';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Surface>
      {illustration}
      <Column gap="sm" align="center" style={styles.content}>
        {icon && <LeadingIcon icon={icon} />}
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </Column>
      {action && <ActionButton {...action} />}
    </Surface>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.sm } });
