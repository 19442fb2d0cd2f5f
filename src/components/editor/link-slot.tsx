import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import type { EntryForm } from '../../lib/entries/entry-form';
import { LinkButton } from '../link-button';
import { useFill } from './editor-context';
import { TextSlot } from './text-slot';
import { useLinkReading } from './use-typed-link';

export function LinkSlot(): ReactElement {
  const fill = useFill();
  const reading = useLinkReading();
  const { errors } = useFormState<EntryForm>({ name: 'url' });
  const fix = errors.url && !reading.ok ? reading.fix : undefined;
  return (
    <TextSlot
      name="url"
      label="Application URL"
      next="priceYen"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      below={fix && <LinkButton title={`Use ${fix}`} onPress={() => fill({ url: fix })} />}
    />
  );
}
