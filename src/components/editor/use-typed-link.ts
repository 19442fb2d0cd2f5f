import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { EntryForm } from '../../lib/entries/entry-form';
import { readLink } from '../../lib/fields/link';
import type { Reading } from '../../lib/fields/reading';

export function useLinkReading(): Reading<string | null> {
  const text = useWatch<EntryForm, 'url'>({ name: 'url' });
  return useMemo(() => readLink(text), [text]);
}

/** The link in the form, once it is a valid one. */
export function useTypedLink(): string | null {
  const reading = useLinkReading();
  return reading.ok ? reading.value : null;
}
