import type { ReactElement } from 'react';

import type { Colour } from '../../design-tokens';
import type { Status } from '../../lib/entries/entry';
import { Badge } from '../badge';

const STATUS_FILLS: Record<Status, Colour> = {
  interested: 'violetWash',
  applied: 'yellow',
  won: 'green',
  lost: 'sand',
};

export function EntryBadges({ status, categoryName }: { status: Status; categoryName: string }): ReactElement {
  return (
    <>
      <Badge text={status} fill={STATUS_FILLS[status]} />
      <Badge text={categoryName} asTyped />
    </>
  );
}
