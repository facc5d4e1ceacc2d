import type { ReactElement } from 'react';

import { openLink } from '@/hooks/app/openLink';

import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';

/** Links to a legal document, in a build that has its `url`. */
export function DocumentLink({ title, url }: { title: string; url?: string }): ReactElement | null {
  if (!url) return null;
  return (
    <CellGroup>
      <ListCell
        title={title}
        icon="document-text-outline"
        accessoryIcon="open-outline"
        onPress={() => openLink(url)}
      />
    </CellGroup>
  );
}
