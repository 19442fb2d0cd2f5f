import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { corner, outline, palette, size, space } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';

type Props = {
  title: string;
  /** A `button` is a suggestion, which is never in a chosen state. */
  role: 'radio' | 'checkbox' | 'button';
  isChosen?: boolean;
  onPress: () => void;
  grows?: boolean;
};

export function OptionPill({ title, role, isChosen, onPress, grows = false }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.box,
        pressed && styles.pressed,
        isChosen && styles.chosen,
        grows && styles.grows,
      ]}
    >
      {isChosen && <Glyph of={Check} points={size.smallIcon} />}
      <AppText kind="caption">{title}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    ...outline.fine,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    backgroundColor: palette.sheet,
  },
  pressed: { backgroundColor: palette.sand },
  chosen: { backgroundColor: palette.green },
  grows: { flexGrow: 1, paddingHorizontal: space.xs },
});
