import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CategoryInsightScreen } from '@/components/insights/CategoryInsightScreen';

export default function CategoryInsightRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryInsightScreen categoryId={categoryId} />;
}
