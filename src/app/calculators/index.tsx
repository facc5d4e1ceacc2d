import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function CalculatorsRoute(): ReactElement {
  return <Redirect href="/calculators/mortgage" />;
}
