import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip } from '../ui/Chip';
import type { Action } from '../ui/controlTypes';
import { Row } from '../ui/Row';

/** In a narrower window, the chips fit on one line only without their icons. */
const MINIMUM_WIDTH_FOR_ICONS = 384;

export function LinkChips({ links }: { links: Action[] }): ReactElement {
  const showsIcons = useWindowDimensions().width >= MINIMUM_WIDTH_FOR_ICONS;
  return (
    <Row wraps>
      {links.map((link) => (
        <Chip key={link.label} {...link} icon={showsIcons ? link.icon : undefined} />
      ))}
    </Row>
  );
}
