import type { ReactElement, ReactNode } from 'react';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StepperProps {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

export function Stepper({
  label,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <Column fills>{children}</Column>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
