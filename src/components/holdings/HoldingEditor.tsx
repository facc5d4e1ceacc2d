import type { ReactElement } from 'react';

import { useHoldingFormContext, type HoldingFormTarget } from '@/hooks/holdings/useHoldingForm';

import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { HoldingFormSheet } from './HoldingFormSheet';

interface HoldingEditorProps {
  target: HoldingFormTarget;
  onClose: () => void;
}

/** Opens the holding form once the accounts that its initial values depend on have loaded. */
export function HoldingEditor(props: HoldingEditorProps): ReactElement | null {
  const query = useHoldingFormContext();
  if (query.data) return <HoldingFormSheet {...props} context={query.data} />;
  if (query.isPending) return null;
  return (
    <Sheet title="Holding" onClose={props.onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
