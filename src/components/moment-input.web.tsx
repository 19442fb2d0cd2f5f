import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { palette, size, space, typeScale } from '../design-tokens';
import { cutToMinute } from '../lib/time/instant';
import { clockText } from '../lib/time/labels';
import { AppText } from './app-text';
import { fieldBox } from './field-box';
import { GlyphButton } from './glyph-button';
import type { MomentInputProps } from './moment-input-props';
import { useInputSeed } from './use-input-seed';

// A half-filled date reads as empty. This one makes the form refuse it, where an empty one would be dropped unseen.
const UNFINISHED = '0001-01-02';

const dateOf = (ms: number | null): string => (ms === null ? '' : DateTime.fromMillis(ms).toFormat('yyyy-MM-dd'));

/** The browser's own date and time inputs. They are two, so that a day with no time is still a date. */
export function MomentInput({
  spokenAs,
  mode,
  ms,
  text,
  startMs,
  isInvalid,
  onChange,
}: MomentInputProps): ReactElement {
  const [seed, noteTyped] = useInputSeed(ms);
  const dateInput = useRef<HTMLInputElement>(null);
  const timeInput = useRef<HTMLInputElement>(null);
  const hasDate = mode === 'datetime';

  function report(): void {
    const typedDate = dateInput.current?.validity.badInput ? UNFINISHED : dateInput.current?.value;
    const date = hasDate ? typedDate : dateOf(startMs);
    const time = timeInput.current?.value || clockText(startMs);
    // Cut as the form will cut it. While a year is being typed it is ancient, and its zone's offset has seconds.
    const typed = date ? cutToMinute(DateTime.fromISO(`${date}T${time}`).toMillis()) : null;
    noteTyped(typed);
    onChange(typed);
  }

  return (
    <>
      <View
        key={seed.revision}
        style={[fieldBox.box, { flexWrap: 'wrap', rowGap: 0 }, isInvalid && fieldBox.invalid]}
      >
        {hasDate && (
          <input
            ref={dateInput}
            type="date"
            max="9999-12-31"
            aria-label={spokenAs}
            defaultValue={dateOf(seed.value)}
            onChange={report}
            onBlur={({ target }) => (target.validity.badInput || !target.value) && report()}
            style={INPUT}
          />
        )}
        <input
          ref={timeInput}
          type="time"
          aria-label={hasDate ? `${spokenAs} time` : spokenAs}
          defaultValue={clockText(seed.value ?? startMs)}
          onChange={report}
          style={{ ...INPUT, color: ms === null ? palette.quiet : palette.ink }}
        />
        {hasDate && ms !== null && (
          <GlyphButton glyph={X} spokenAs={`Clear ${spokenAs.toLowerCase()}`} onPress={() => onChange(null)} bare />
        )}
      </View>
      {hasDate && ms !== null && ms > 0 && (
        <AppText kind="small" colour="quiet">
          {text}
        </AppText>
      )}
    </>
  );
}

const INPUT: CSSProperties = {
  fontFamily: typeScale.input.fontFamily,
  fontSize: typeScale.input.fontSize,
  flexGrow: 1,
  minHeight: size.touch,
  padding: `0 ${space.xs}px 0 0`,
  border: 'none',
  background: 'none',
  color: palette.ink,
};
