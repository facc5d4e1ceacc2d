import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { BrandHeading } from '../brand/BrandHeading';
import { BrandScreen } from '../brand/BrandScreen';

export function PrivacyCover({
  title,
  footer,
}: {
  title: string;
  footer?: ReactNode;
}): ReactElement {
  return (
    <BrandScreen footer={footer}>
      <View style={styles.content}>
        <BrandHeading title={title} message="Your numbers are for your eyes only." />
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
