import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { STATUSES } from '../../lib/entries/entry';
import type { EntryForm } from '../../lib/entries/entry-form';
import { STATUS_TITLES } from '../../lib/entries/entry-text';
import { OneOf } from '../one-of';
import { ReminderOutlook } from '../reminders/reminder-outlook';
import { useFill } from './editor-context';
import { FormSlot } from './form-slot';

/** The status, and the reminders that it and the dates would bring. */
export function StatusSlot({ id }: { id: string }): ReactElement {
  const fill = useFill();
  const [status, deadlineAt, announceAt] = useWatch<EntryForm, ['status', 'deadlineAt', 'announceAt']>({
    name: ['status', 'deadlineAt', 'announceAt'],
  });
  return (
    <>
      <FormSlot name="status" label="Status">
        <OneOf
          spokenAs="Status"
          options={STATUSES}
          titleOf={(each) => STATUS_TITLES[each]}
          chosen={status}
          onChoose={(next) => fill({ status: next })}
        />
      </FormSlot>
      <ReminderOutlook id={id} status={status} deadlineAt={deadlineAt} announceAt={announceAt} />
    </>
  );
}
