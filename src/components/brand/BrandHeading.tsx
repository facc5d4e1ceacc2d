import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Logo } from './Logo';

export function BrandHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="lg" align="center">
      <Logo size={74} />
      <Column gap="xs">
        <AppText variant="largeTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </Column>
    </Column>
  );
}
