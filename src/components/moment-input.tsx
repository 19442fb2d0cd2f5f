import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { palette } from '../design-tokens';
import { InlinePicker, pickInDialogs } from '../device/date-picker';
import { GlyphButton } from './glyph-button';
import { LineUp } from './line-up';
import { LinkButton } from './link-button';
import type { MomentInputProps } from './moment-input-props';
import { PickerBox } from './picker-box';
import { showProblem } from './toasts';

export function MomentInput({
  spokenAs,
  mode,
  ms,
  text,
  startMs,
  isInvalid,
  onChange,
}: MomentInputProps): ReactElement {
  // While the iOS picker is open: the value that Cancel goes back to.
  const [inline, setInline] = useState<{ before: number | null } | null>(null);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      pickInDialogs(mode, ms ?? startMs).then(
        (picked) => picked !== null && onChange(picked),
        () => showProblem('The picker could not be opened. Try again.'),
      );
      return;
    }
    setInline({ before: ms });
    // iOS reports nothing when the user accepts the value that it shows.
    if (ms === null) onChange(startMs);
  }

  function closeWith(value: number | null): void {
    setInline(null);
    if (value !== ms) onChange(value);
  }

  const isClearable = mode === 'datetime' && ms !== null;
  return (
    <>
      <PickerBox
        spokenAs={spokenAs}
        glyph={mode === 'time' ? Clock : Calendar}
        text={text}
        isOpen={inline !== null}
        isInvalid={isInvalid}
        onPress={inline ? () => closeWith(ms) : open}
        after={
          isClearable && (
            <GlyphButton
              glyph={X}
              spokenAs={`Clear ${spokenAs.toLowerCase()}`}
              onPress={() => closeWith(null)}
              bare
            />
          )
        }
      />
      {inline && (
        <>
          <InlinePicker mode={mode} ms={ms ?? startMs} accent={palette.greenText} onChange={onChange} />
          <LineUp spread>
            <LinkButton title="Cancel" onPress={() => closeWith(inline.before)} />
            <LinkButton title="Done" onPress={() => closeWith(ms)} />
          </LineUp>
        </>
      )}
    </>
  );
}
