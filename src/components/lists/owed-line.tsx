import type { ReactElement } from 'react';

import { counted, yenText } from '../../lib/fields/wording';
import { useAppSelector } from '../../store/hooks';
import { selectOwed } from '../../store/selectors';
import { AppText } from '../app-text';
import { Card } from '../card';
import { LineUp } from '../line-up';

/** What the user would have to pay if every applied entry won. */
export function OwedLine(): ReactElement | null {
  const { count, yen, unpriced } = useAppSelector(selectOwed);
  if (count === 0) return null;
  return (
    <Card fill="greenWash" accessible>
      <LineUp spread wraps>
        <AppText kind="small">
          {count === 1 ? 'If your application wins' : `If all ${counted(count, 'application')} win`}
          {unpriced > 0 && `\n${unpriced} without a price`}
        </AppText>
        <AppText kind="amount">{unpriced === count ? '—' : yenText(yen)}</AppText>
      </LineUp>
    </Card>
  );
}
