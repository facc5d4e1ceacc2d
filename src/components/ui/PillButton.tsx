import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import type { Action } from './controlTypes';

/** The small action in the header of a section or a card. */
export function PillButton(props: Action & { accessibilityLabel?: string }): ReactElement {
  return <ActionButton {...props} variant="secondary" size="pill" />;
}
