import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { palette, size, space, typeScale } from '../design-tokens';
import { clockText } from '../lib/time/labels';
import { AppText } from './app-text';
import { fieldBox } from './field-box';
import { GlyphButton } from './glyph-button';
import type { MomentInputProps } from './moment-input-props';
import { useInputSeed } from './use-input-seed';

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
    const date = hasDate ? dateInput.current?.value : dateOf(startMs);
    const time = timeInput.current?.value || clockText(startMs);
    const typed = date ? DateTime.fromISO(`${date}T${time}`).toMillis() : null;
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
      {hasDate && text && (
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
