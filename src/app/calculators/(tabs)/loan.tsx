import type { ReactElement } from 'react';

import { AnyLoanScreen } from '@/components/calculators/any-loan/AnyLoanScreen';

export default function AnyLoanRoute(): ReactElement {
  return <AnyLoanScreen />;
}
