import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { corner, depth, outline, palette, size, space, type Colour } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';

type Props = {
  title: string;
  /** Where the title alone would not say enough to a screen reader. */
  spokenAs?: string;
  onPress: () => void;
  fill?: Extract<Colour, 'green' | 'sheet' | 'yellow' | 'red'>;
  glyph?: LucideIcon;
  disabled?: boolean;
  /** Shares the width of its row. */
  grows?: boolean;
};

export function ActionButton({
  title,
  spokenAs,
  onPress,
  fill = 'green',
  glyph,
  disabled,
  grows,
}: Props): ReactElement {
  const ink = fill === 'red' ? 'sheet' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={spokenAs ?? title}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.box,
        { backgroundColor: palette[fill] },
        disabled ? styles.idle : pressed ? depth.pressed : depth.control,
        grows && styles.grows,
      ]}
    >
      {glyph && <Glyph of={glyph} points={18} colour={ink} />}
      <AppText kind="action" colour={ink} centred>
        {title}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    ...outline.bold,
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  idle: { opacity: 0.5 },
  grows: { flexGrow: 1 },
});
