import type { ReactElement } from 'react';

import { CellGroup } from './CellGroup';
import type { Action } from './controlTypes';
import { ListCell } from './ListCell';
import { Sheet } from './Sheet';

export interface SheetAction extends Required<Action> {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <CellGroup>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListCell
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            iconTone={isDestructive ? 'negative' : 'neutral'}
            titleColor={isDestructive ? 'negative' : 'textPrimary'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </CellGroup>
    </Sheet>
  );
}
