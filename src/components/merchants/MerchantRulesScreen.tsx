import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useCategories } from '@/hooks/categories/useCategories';
import { useRuleUsages } from '@/hooks/merchants/useMerchantRules';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { MerchantRule } from '@/lib/merchants/merchantRule';
import { includesFoldedText } from '@/lib/transactions/foldText';

import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { MerchantRuleCell } from './MerchantRuleCell';
import { MerchantRuleSheet } from './MerchantRuleSheet';

export function MerchantRulesScreen(): ReactElement {
  const query = useRuleUsages();
  const { data: categories = [] } = useCategories();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<{ rule?: MerchantRule } | null>(null);
  const openSheet = useGuardedAction(setSheet);
  const addAction = { label: 'Add a rule', icon: 'add', onPress: () => openSheet({}) } as const;
  const matches =
    query.data?.filter(({ rule }) =>
      includesFoldedText(`${rule.pattern} ${rule.payee ?? ''}`, searchText),
    ) ?? [];

  return (
    <Screen
      isScrollable={query.data?.length === 0}
      header={<ScreenHeader title="Merchant rules" action={addAction} />}
    >
      <QueryView query={query}>
        {(usages) =>
          usages.length === 0 ? (
            <EmptyState
              icon="storefront-outline"
              title="No rules yet"
              message="When you change a transaction’s category, Longtally remembers that merchant for your next import."
              action={{ label: 'Add your own', onPress: addAction.onPress }}
            />
          ) : (
            <>
              <SearchField
                label="Search rules"
                placeholder="Merchant"
                value={searchText}
                onChange={setSearchText}
              />
              <FlashList
                data={matches}
                keyExtractor={({ rule }) => rule.id}
                renderItem={({ item: { rule, hitCount }, index }) => (
                  <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
                    <MerchantRuleCell
                      rule={rule}
                      hitCount={hitCount}
                      category={categories.find(({ id }) => id === rule.categoryId)}
                      onPress={() => openSheet({ rule })}
                    />
                  </CardSegment>
                )}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
                ListHeaderComponent={
                  <AppText style={styles.spaced}>
                    {matches.length === 0
                      ? 'No rule has those words.'
                      : 'Imports follow these rules. When several match, the longest wins.'}
                  </AppText>
                }
                contentContainerStyle={styles.spaced}
              />
            </>
          )
        }
      </QueryView>
      {sheet && <MerchantRuleSheet rule={sheet.rule} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
