import type { ReactElement, ReactNode } from 'react';

import type { Colour } from '../design-tokens';
import { AppText } from './app-text';
import { Card } from './card';

type Props = { title: string; fill?: Colour; children: ReactNode };

/** A card under a small heading. */
export function Section({ title, fill, children }: Props): ReactElement {
  return (
    <Card fill={fill}>
      <AppText kind="overline" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
