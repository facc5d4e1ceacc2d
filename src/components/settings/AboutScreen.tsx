import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/app/useServices';

import { BrandHeading } from '../brand/BrandHeading';
import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DocumentLink } from './DocumentLink';

export function AboutScreen(): ReactElement {
  const { appVersion, termsUrl } = useServices().buildSettings;
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View style={styles.heading}>
        <BrandHeading title="Longtally" message={`Version ${appVersion}`} />
      </View>
      <CellGroup>
        <ListCell
          title="Estimates, not advice"
          subtitle="Projections follow your inputs and simplified rules. They aren’t a promise, or financial or tax advice."
          icon="compass-outline"
        />
        <ListCell
          title="Built on US federal rules"
          subtitle="Taxes, Social Security and Medicare follow federal rules, which can change."
          icon="library-outline"
        />
        <ListCell
          title="Prices are delayed"
          subtitle="Market prices are at least 15 minutes old, so don’t trade on them."
          icon="time-outline"
        />
      </CellGroup>
      <DocumentLink title="Terms of Use" url={termsUrl} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.lg } });
