import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface CardHeaderProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, caption, trailing }: CardHeaderProps): ReactElement {
  return (
    <Row align="flex-start">
      <Column fills>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
      {trailing}
    </Row>
  );
}
