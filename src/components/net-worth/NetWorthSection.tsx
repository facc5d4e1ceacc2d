import { useState, type ReactElement } from 'react';

import type { NetWorth } from '@/lib/net-worth/netWorth';
import { selectRange } from '@/lib/net-worth/valueChange';

import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';
import { BreakdownCard } from './BreakdownCard';
import { NetWorthCard } from './NetWorthCard';
import { DEFAULT_RANGE_MONTH_COUNT, RangeControl } from './RangeControl';
import { SnapshotTable } from './SnapshotTable';

export function NetWorthSection({ netWorth }: { netWorth: NetWorth }): ReactElement {
  const [monthCount, setMonthCount] = useState(DEFAULT_RANGE_MONTH_COUNT);
  const snapshots = selectRange(netWorth.snapshots, monthCount);

  return (
    <>
      <NetWorthCard snapshots={snapshots} chartHeight={210}>
        <RangeControl
          historyLength={netWorth.snapshots.length}
          monthCount={monthCount}
          onChange={setMonthCount}
        />
      </NetWorthCard>
      <MissingRateBanner values={netWorth.accounts} />
      <Column gap="sm">
        <SectionHeader title="What it’s made of" />
        <BreakdownCard snapshot={netWorth.current} />
      </Column>
      {snapshots.length > 1 && <SnapshotTable snapshots={snapshots} />}
    </>
  );
}
