import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, outline, palette, space, type Colour } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';

type Props = {
  glyph: LucideIcon;
  disc?: Colour;
  title: string;
  detail: string;
  onPress?: () => void;
  /** Makes the whole row a switch. */
  isOn?: boolean;
};

/** A row of a settings group. Without `onPress` it only informs. */
export function MenuItem({ glyph, disc = 'green', title, detail, onPress, isOn }: Props): ReactElement {
  const detailId = useId();
  const content = (end?: ReactNode): ReactElement => (
    <>
      <View style={[styles.disc, { backgroundColor: palette[disc] }]}>
        <Glyph of={glyph} />
      </View>
      <View style={styles.words}>
        <AppText kind="strong">{title}</AppText>
        <AppText id={detailId} kind="small" colour="quiet">
          {detail}
        </AppText>
      </View>
      {end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content()}</View>;

  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      aria-describedby={detailId}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content(isOn === undefined ? <Glyph of={ChevronRight} /> : toggle)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...outline.fine,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corner.control,
    backgroundColor: palette.sheet,
  },
  pressed: { backgroundColor: palette.sand },
  disc: {
    ...outline.fine,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  words: { flex: 1 },
  track: { ...outline.bold, width: 46, padding: 2, borderRadius: corner.round, backgroundColor: palette.sand },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.green },
  thumb: { ...outline.bold, width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.sheet },
});
