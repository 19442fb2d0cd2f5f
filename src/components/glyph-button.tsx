import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { corner, outline, palette, size } from '../design-tokens';
import { Glyph } from './glyph';

type Props = {
  glyph: LucideIcon;
  spokenAs: string;
  onPress: () => void;
  /** No outline, for use inside another box. */
  bare?: boolean;
  disabled?: boolean;
};

export function GlyphButton({ glyph, spokenAs, onPress, bare = false, disabled }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={spokenAs}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        !bare && styles.boxed,
        pressed && styles.pressed,
        disabled && styles.idle,
      ]}
    >
      <Glyph of={glyph} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  boxed: { ...outline.fine, backgroundColor: palette.sheet },
  pressed: { backgroundColor: palette.sand },
  idle: { opacity: 0.3 },
});
