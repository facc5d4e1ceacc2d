import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '@/hooks/app/useTheme';
import type { PriceQuery } from '@/hooks/subscription/useSubscriptionPrice';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { Surface } from '../ui/Surface';

const MINIMUM_TITLE_WIDTH = 100;

export function PriceCard({ priceQuery }: { priceQuery: PriceQuery }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { data: price, isPending, refetch } = priceQuery;

  if (isPending) return <Skeleton height={72} />;
  if (!price) {
    return (
      <Banner
        tone="warning"
        message={
          price === null
            ? 'Subscriptions aren’t available on this phone right now. Check that you’re signed in to its app store.'
            : 'The price didn’t load. Check your connection.'
        }
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Surface style={styles.card}>
      <Row wraps accessible justify="space-between">
        <Column style={{ flexGrow: 1, flexBasis: MINIMUM_TITLE_WIDTH * fontScale }}>
          <AppText variant="headline">Monthly</AppText>
          <AppText variant="caption">Every feature. Cancel any time.</AppText>
        </Column>
        <Row gap="xs" align="baseline">
          <AppText variant="amountLarge">{price}</AppText>
          <AppText variant="caption" aria-label="a month">
            /mo
          </AppText>
        </Row>
      </Row>
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.primary },
}));
