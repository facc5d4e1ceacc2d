import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useActiveSubscriptionSummary } from '@/hooks/subscription/useActiveSubscriptionSummary';
import { useSubscriptionPrice } from '@/hooks/subscription/useSubscriptionPrice';

import { BrandHeading } from '../brand/BrandHeading';
import { BrandScreen } from '../brand/BrandScreen';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ManageSubscriptionControls } from './ManageSubscriptionControls';
import { PriceCard } from './PriceCard';
import { PurchaseControls } from './PurchaseControls';
import { TrialCard } from './TrialCard';

const FEATURES = [
  'Retirement plans tested in 10,000 scenarios',
  'Statement imports that learn your merchants',
  'Budgets, Yearly Bills and Money Flow',
  'Net worth, holdings and goals',
];

export function PaywallScreen(): ReactElement {
  const activeSummary = useActiveSubscriptionSummary();
  const isSubscribed = activeSummary !== null;
  const priceQuery = useSubscriptionPrice();

  return (
    <BrandScreen
      cornerControl={<IconButton icon="close" label="Close" onPress={navigateBack} />}
      footer={
        isSubscribed ? (
          <ManageSubscriptionControls />
        ) : (
          <PurchaseControls price={priceQuery.data ?? null} />
        )
      }
    >
      <Column gap="lg" style={styles.content}>
        <BrandHeading
          title={isSubscribed ? 'Thank you' : 'Keep your tally going'}
          message="Paid for by you, never by ads or your data."
        />
        {isSubscribed ? (
          <Banner tone="positive" title="You’re subscribed" message={activeSummary} />
        ) : (
          <TrialCard />
        )}
        <Column gap="md" style={styles.features}>
          {FEATURES.map((feature) => (
            <Row key={feature} align="flex-start">
              <Icon name="checkmark-circle" color="positiveFill" />
              <AppText color="textPrimary">{feature}</AppText>
            </Row>
          ))}
        </Column>
        {!isSubscribed && (
          <Column gap="md">
            <PriceCard priceQuery={priceQuery} />
            <AppText variant="caption" align="center">
              Without a subscription your data stays yours to read and export. Editing and importing
              pause.
            </AppText>
          </Column>
        )}
      </Column>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  features: { padding: SPACING.sm },
});
