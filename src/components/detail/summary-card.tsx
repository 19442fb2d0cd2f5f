import type { ReactElement } from 'react';

import type { Entry } from '../../lib/entries/entry';
import { yenText } from '../../lib/fields/wording';
import { AppText } from '../app-text';
import { Card } from '../card';
import { LineUp } from '../line-up';
import { EntryBadges } from '../lists/entry-badges';
import { NextDate } from '../lists/next-date';
import { useEntrySummary } from '../lists/use-entry-summary';

export function SummaryCard({ entry }: { entry: Entry }): ReactElement {
  const { categoryName, nextDate, countdown } = useEntrySummary(entry);
  return (
    <Card fill="greenWash" featured>
      <LineUp wraps>
        <EntryBadges status={entry.status} categoryName={categoryName} />
      </LineUp>
      <AppText kind="title" role="heading" selectable>
        {entry.name}
      </AppText>
      {entry.priceYen !== null && (
        <AppText kind="hero" maxFontSizeMultiplier={1.1}>
          {yenText(entry.priceYen)}
        </AppText>
      )}
      <NextDate text={nextDate} countdown={countdown} />
    </Card>
  );
}
