import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ScheduleScreen } from '@/components/calculators/schedule/ScheduleScreen';
import { LOAN_CALCULATORS } from '@/lib/calculators/loanCalculators';

export default function ScheduleRoute(): ReactElement {
  const { calculatorName } = useLocalSearchParams<{ calculatorName: string }>();
  const calculator = LOAN_CALCULATORS.find(({ name }) => name === calculatorName);
  return calculator ? <ScheduleScreen calculator={calculator} /> : <NotFoundScreen />;
}
