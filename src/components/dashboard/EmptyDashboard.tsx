import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenImport } from '@/hooks/import/useOpenImport';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { CellGroup } from '../ui/CellGroup';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListCell } from '../ui/ListCell';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { GrowthIllustration } from './GrowthIllustration';
import { PlanningTiles } from './PlanningTiles';

export function EmptyDashboard({ onAddAccount }: { onAddAccount: () => void }): ReactElement {
  const openImport = useOpenImport();
  return (
    <>
      <EmptyState
        illustration={<GrowthIllustration />}
        title="Start your tally"
        message="Add an account to see your net worth and where your money goes each month."
        action={{ label: 'Add account', icon: 'add', onPress: onAddAccount }}
      />
      <ActionButton
        variant="secondary"
        icon="download-outline"
        label="Import a statement"
        onPress={() => openImport()}
      />
      <Column gap="sm">
        <SectionHeader title="Or start planning" />
        <PlanningTiles calculatorsSubtitle="Mortgage, auto, any loan and time value" />
      </Column>
      <CellGroup>
        <ListCell
          icon="images-outline"
          title="Set a savings goal"
          subtitle="Pick a target and a date"
          accessoryIcon="chevron-forward"
          onPress={() => router.push('/vision-board')}
        />
      </CellGroup>
      <Row gap="xs" justify="center">
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
        <AppText variant="caption">Your data stays on this phone and in your own cloud.</AppText>
      </Row>
    </>
  );
}
