import type { ReactElement } from 'react';

import { LEAD_TEXT, LEADS, withLead, type ReminderSettings } from '../../lib/reminders/settings';
import { atClockTime } from '../../lib/time/instant';
import { clockText } from '../../lib/time/labels';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeReminderSettings } from '../../store/reminder-thunks';
import { selectReminderSettings } from '../../store/selectors';
import { Labelled } from '../labelled';
import { LineUp } from '../line-up';
import { MomentInput } from '../moment-input';
import { OptionPill } from '../option-pill';
import { showIfRefused } from '../toasts';

// A time picker needs a day. This one has no clock change, so every time exists on it.
const PLAIN_DAY = Date.UTC(2025, 0, 15, 12);

export function ReminderTimings(): ReactElement {
  const dispatch = useAppDispatch();
  const { deadlineLeads, announceTime } = useAppSelector(selectReminderSettings);
  const announceMs = atClockTime(PLAIN_DAY, announceTime);
  const change = (edit: (settings: ReminderSettings) => ReminderSettings): void =>
    void showIfRefused(dispatch(changeReminderSettings(edit)));
  return (
    <>
      <Labelled label="Before a deadline">
        <LineUp wraps>
          {LEADS.map((lead) => (
            <OptionPill
              key={lead}
              role="checkbox"
              title={LEAD_TEXT[lead]}
              isChosen={deadlineLeads.includes(lead)}
              onPress={() => change((settings) => withLead(settings, lead, !settings.deadlineLeads.includes(lead)))}
              grows
            />
          ))}
        </LineUp>
      </Labelled>
      <Labelled label="On the announcement day, at">
        <MomentInput
          spokenAs="Announcement reminder time"
          mode="time"
          ms={announceMs}
          startMs={announceMs}
          text={announceTime}
          onChange={(ms) => ms !== null && change((settings) => ({ ...settings, announceTime: clockText(ms) }))}
        />
      </Labelled>
    </>
  );
}
