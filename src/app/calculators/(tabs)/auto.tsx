import type { ReactElement } from 'react';

import { AutoScreen } from '@/components/calculators/auto/AutoScreen';

export default function AutoRoute(): ReactElement {
  return <AutoScreen />;
}
