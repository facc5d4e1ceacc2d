import type { ReactElement } from 'react';

import { TimeValueScreen } from '@/components/calculators/time-value/TimeValueScreen';

export default function TimeValueRoute(): ReactElement {
  return <TimeValueScreen />;
}
