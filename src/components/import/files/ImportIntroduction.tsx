import type { ReactElement } from 'react';

import { CellGroup } from '../../ui/CellGroup';
import { EmptyState } from '../../ui/EmptyState';
import { ListCell } from '../../ui/ListCell';
import { StatementIllustration } from './StatementIllustration';

export function ImportIntroduction(): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<StatementIllustration />}
        title="Bring in a statement"
        message="Save it from your bank’s app or website, then choose it here. You can check every row before anything is added."
      />
      <CellGroup>
        <ListCell
          icon="download-outline"
          title="Look for Download or Export"
          subtitle="A Quicken (QFX) or OFX file works best."
        />
        <ListCell
          icon="documents-outline"
          title="Choose a whole year at once"
          subtitle="Any duplicates are flagged for you."
        />
        <ListCell
          icon="lock-closed-outline"
          title="Files stay on this phone"
          subtitle="They’re read here and never uploaded."
        />
      </CellGroup>
    </>
  );
}
