import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { size, space } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';

export type LinkAction = { title: string; spokenAs?: string; onPress: () => void; glyph?: LucideIcon };

/** A minor action: green underlined words, with a full-size target. */
export function LinkButton({ title, spokenAs, onPress, glyph }: LinkAction): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={spokenAs ?? title}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {glyph && <Glyph of={glyph} points={size.smallIcon} colour="greenText" />}
      <AppText kind="caption" colour="greenText" style={styles.words}>
        {title}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  pressed: { opacity: 0.6 },
  words: { textDecorationLine: 'underline' },
});
