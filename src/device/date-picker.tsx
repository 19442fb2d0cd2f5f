import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

export type PickerMode = 'datetime' | 'time';

function openDialog(mode: 'date' | 'time', ms: number): Promise<number | null> {
  // The imperative call: the component form resets its dialog at every render.
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(ms),
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

/** Android has no dialog for both, so the date comes first and then the time. Cancelling either gives null. */
export async function pickInDialogs(mode: PickerMode, startMs: number): Promise<number | null> {
  const dayMs = mode === 'datetime' ? await openDialog('date', startMs) : startMs;
  return dayMs === null ? null : openDialog('time', dayMs);
}

type Props = { mode: PickerMode; ms: number; accent: string; onChange: (ms: number) => void };

/** iOS only. */
export function InlinePicker({ mode, ms, accent, onChange }: Props): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      themeVariant="light"
      accentColor={accent}
      value={new Date(ms)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
