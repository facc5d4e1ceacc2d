import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBackButton } from '@/hooks/app/useBackButton';
import { formatNumber } from '@/lib/money/formatNumber';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Column';
import type { Action } from './controlTypes';
import { Row } from './Row';
import { TextButton } from './TextButton';

interface SelectionToolbarProps {
  selectedCount: number;
  totalCount: number;
  actions: (Action & { isDestructive?: boolean })[];
  onSelectAll: () => void;
  onSelectNone: () => void;
  /** Also called for Android's back button. */
  onDone: () => void;
}

/** The footer of a `Screen` in selection mode. */
export function SelectionToolbar(props: SelectionToolbarProps): ReactElement {
  const { selectedCount, totalCount, actions, onSelectAll, onSelectNone, onDone } = props;
  useBackButton(onDone);
  return (
    <Column gap="md">
      <Row gap="xl">
        <Column fills>
          <AppText
            variant="headline"
            accessibilityLiveRegion="polite"
          >{`${formatNumber(selectedCount)} selected`}</AppText>
        </Column>
        {selectedCount < totalCount ? (
          <TextButton label="Select all" onPress={onSelectAll} />
        ) : (
          <TextButton label="Select none" onPress={onSelectNone} />
        )}
        <ActionButton size="pill" label="Done" onPress={onDone} />
      </Row>
      <Row wraps>
        {actions.map(({ isDestructive, ...action }) => (
          <ActionButton
            key={action.label}
            {...action}
            size="small"
            variant={isDestructive ? 'destructive' : 'secondary'}
            isDisabled={selectedCount === 0}
            style={styles.action}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
