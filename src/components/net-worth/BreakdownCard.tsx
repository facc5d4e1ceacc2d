import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatCents } from '@/lib/money/formatMoney';
import { ASSET_CLASS_LABELS, type AssetClass } from '@/lib/net-worth/assetClass';
import type { NetWorthSnapshot } from '@/lib/net-worth/netWorth';

import { ChartLegend } from '../charts/ChartLegend';
import { StackedBar } from '../charts/StackedBar';
import { Divider } from '../ui/Divider';
import { Surface } from '../ui/Surface';
import { ValueRow } from '../ui/ValueRow';

const ASSET_CLASS_COLORS: Record<AssetClass, ColorToken> = {
  cash: 'series2',
  investments: 'series1',
  property: 'series3',
  loans: 'series5',
  creditCards: 'series4',
};

/** Assets and debts by class, to the cent. */
export function BreakdownCard({ snapshot }: { snapshot: NetWorthSnapshot }): ReactElement {
  const currency = useHomeCurrency();
  const { assetsCents, liabilitiesCents, valueByAssetClass } = snapshot;

  function renderSide(label: string, totalCents: number, assetClasses: AssetClass[]): ReactElement {
    const totalText = formatCents(totalCents, { currency });
    return (
      <>
        <ValueRow isTotal label={label} value={totalText} />
        {totalCents !== 0 && (
          <StackedBar
            accessibilityLabel={`${label} of ${totalText} by class`}
            segments={assetClasses.map((assetClass) => ({
              value: valueByAssetClass[assetClass] / totalCents,
              color: ASSET_CLASS_COLORS[assetClass],
            }))}
          />
        )}
        <ChartLegend
          items={assetClasses.map((assetClass) => ({
            label: ASSET_CLASS_LABELS[assetClass],
            color: ASSET_CLASS_COLORS[assetClass],
            value: formatCents(valueByAssetClass[assetClass], { currency }),
          }))}
        />
        <Divider />
      </>
    );
  }

  return (
    <Surface>
      {renderSide('Assets', assetsCents, ['cash', 'investments', 'property'])}
      {renderSide('Debts', -liabilitiesCents, ['loans', 'creditCards'])}
      <ValueRow isTotal label="Net worth" value={formatCents(snapshot.valueCents, { currency })} />
    </Surface>
  );
}
