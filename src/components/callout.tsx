import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, outline, palette, space } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';
import { LineUp } from './line-up';
import { LinkButton, type LinkAction } from './link-button';

const FILLS = { note: 'violetWash', good: 'greenWash', waiting: 'yellowWash', problem: 'redWash' } as const;

type Props = { mood?: keyof typeof FILLS; glyph: LucideIcon; message: string; actions?: LinkAction[] };

/** A tinted note in the flow of a page, with what can be done about it. */
export function Callout({ mood = 'note', glyph, message, actions = [] }: Props): ReactElement {
  return (
    <View style={[styles.box, { backgroundColor: palette[FILLS[mood]] }, actions.length > 0 && styles.withActions]}>
      <Glyph of={glyph} />
      <View style={styles.words}>
        <AppText kind="small" role={mood === 'problem' ? 'alert' : undefined}>
          {message}
        </AppText>
        <LineUp wraps style={styles.actions}>
          {actions.map((action) => (
            <LinkButton key={action.title} {...action} />
          ))}
        </LineUp>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...outline.fine, flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.control },
  withActions: { paddingBottom: 0 },
  words: { flex: 1 },
  actions: { columnGap: space.lg, rowGap: 0 },
});
