import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { EntryForm } from '../../lib/entries/entry-form';
import { readPrice } from '../../lib/fields/price';
import { yenText } from '../../lib/fields/wording';
import { AppText } from '../app-text';
import { TextSlot } from './text-slot';

export function PriceSlot(): ReactElement {
  const reading = readPrice(useWatch<EntryForm, 'priceYen'>({ name: 'priceYen' }));
  const understood = reading.ok && reading.value !== null && yenText(reading.value);
  return (
    <TextSlot
      name="priceYen"
      label="Price"
      inputMode="numeric"
      before={
        <AppText kind="strong" aria-hidden>
          ¥
        </AppText>
      }
      below={
        understood && (
          <AppText kind="amount" colour="greenText">
            {understood}
          </AppText>
        )
      }
    />
  );
}
