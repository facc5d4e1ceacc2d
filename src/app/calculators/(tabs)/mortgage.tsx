import type { ReactElement } from 'react';

import { MortgageScreen } from '@/components/calculators/mortgage/MortgageScreen';

export default function MortgageRoute(): ReactElement {
  return <MortgageScreen />;
}
