import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, outline, palette, space } from '../design-tokens';
import { AppText } from './app-text';
import { Glyph } from './glyph';

type Props = { glyph: LucideIcon; title: string; hint: string; children?: ReactNode };

/** Stands where there is nothing to show, and says what to do next. */
export function BlankSlate({ glyph, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.picture}>
        <Glyph of={glyph} points={52} />
      </View>
      <AppText kind="title" role="heading" centred>
        {title}
      </AppText>
      <AppText kind="small" colour="quiet" centred>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...outline.bold,
    borderStyle: 'dashed',
    borderColor: palette.quiet,
    borderRadius: corner.card,
    padding: space.xl,
    gap: space.md,
  },
  picture: { alignItems: 'center' },
});
