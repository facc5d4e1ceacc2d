import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { RisingCategory } from '@/data/insights/readCutBack';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openCategoryInsight } from '@/hooks/insights/openCategoryInsight';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { MonthRange } from '@/lib/spending/monthRange';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { StatGroup } from '../ui/StatGroup';
import { StrongText } from '../ui/StrongText';
import { listTrendStats } from './listTrendStats';
import { MerchantTable } from './MerchantTable';

const MERCHANT_COUNT = 3;

interface RisingCategoryCardProps {
  trend: RisingCategory;
  range: MonthRange;
}

export function RisingCategoryCard({ trend, range }: RisingCategoryCardProps): ReactElement {
  const { category, riseCents, merchants } = trend;
  const currency = useHomeCurrency();
  return (
    <CellGroup dividerInset={0}>
      <View>
        <ListCell
          icon={getCategoryIcon(category)}
          title={category.name}
          subtitle={
            <>
              <StrongText color="warning">
                {formatRoundedCents(riseCents, { currency })} a month
              </StrongText>{' '}
              above usual
            </>
          }
          accessoryIcon="chevron-forward"
          onPress={() => openCategoryInsight(category.id)}
        />
        <View style={styles.averages}>
          <StatGroup stats={listTrendStats(trend, range, currency)} />
        </View>
      </View>
      {merchants.length > 0 && (
        <MerchantTable
          categoryId={category.id}
          range={range}
          merchants={merchants.slice(0, MERCHANT_COUNT)}
        />
      )}
    </CellGroup>
  );
}

const styles = StyleSheet.create({
  averages: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
