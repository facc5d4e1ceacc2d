import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MoneyScreen } from '@/components/accounts/MoneyScreen';

export default function MoneyRoute(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <MoneyScreen sectionName={section} />;
}
