import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../ui/ActionButton';
import { CellGroup } from '../../ui/CellGroup';
import type { Action } from '../../ui/controlTypes';
import { FieldError } from '../../ui/FieldError';
import { ListCell } from '../../ui/ListCell';

export interface RowSheetProps<Item> {
  /** `undefined` for a new row. */
  item: Item | undefined;
  onSave: (item: Item) => Promise<{ isSaved: boolean }>;
  onClose: () => void;
  deleteAction?: Action;
}

interface RowListEditorProps<Item> {
  items: Item[];
  addLabel: string;
  error: string | undefined;
  describeItem: (item: Item) => { title: string; subtitle: string };
  renderSheet: (props: RowSheetProps<Item>) => ReactElement;
  onChange: (items: Item[]) => void;
}

/** A list inside the plan form, whose rows are added, edited and removed in a sheet. */
export function RowListEditor<Item>({
  items,
  addLabel,
  error,
  describeItem,
  renderSheet,
  onChange,
}: RowListEditorProps<Item>): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceItem(index: number, replacements: Item[]): void {
    onChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {items.length > 0 && (
        <CellGroup dividerInset={0}>
          {items.map((item, index) => (
            <ListCell
              key={index}
              {...describeItem(item)}
              accessoryIcon="chevron-forward"
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </CellGroup>
      )}
      <FieldError message={error} />
      <ActionButton
        variant="secondary"
        size="small"
        icon="add"
        label={addLabel}
        onPress={() => setEditedIndex(items.length)}
      />
      {editedIndex !== null &&
        renderSheet({
          item: items[editedIndex],
          async onSave(item) {
            replaceItem(editedIndex, [item]);
            return { isSaved: true };
          },
          onClose: () => setEditedIndex(null),
          deleteAction:
            editedIndex < items.length
              ? { label: 'Remove', onPress: () => replaceItem(editedIndex, []) }
              : undefined,
        })}
    </>
  );
}
