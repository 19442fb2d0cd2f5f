import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, depth, outline, palette, space, type Colour } from '../design-tokens';

type Props = ViewProps & { fill?: Colour; featured?: boolean };

export function Card({ fill = 'sheet', featured = false, style, ...view }: Props): ReactElement {
  return (
    <View {...view} style={[cardStyles.box, { backgroundColor: palette[fill] }, featured && depth.card, style]} />
  );
}

export const cardStyles = StyleSheet.create({
  box: { ...outline.bold, borderRadius: corner.card, padding: space.md, gap: space.sm },
});
