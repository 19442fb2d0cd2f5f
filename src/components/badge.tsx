import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, outline, palette, space, type Colour } from '../design-tokens';
import { AppText } from './app-text';

type Props = {
  text: string;
  fill?: Colour;
  /** For the user's own words, which keep their case. */ asTyped?: boolean;
};

export function Badge({ text, fill = 'sheet', asTyped = false }: Props): ReactElement {
  return (
    <View style={[styles.box, { backgroundColor: palette[fill] }]}>
      <AppText kind={asTyped ? 'tag' : 'overline'}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...outline.fine,
    maxWidth: '100%',
    borderRadius: corner.badge,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
