import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, typeScale, type Colour } from '../design-tokens';

type Props = TextProps & { kind?: keyof typeof typeScale; colour?: Colour; centred?: boolean };

export function AppText({ kind = 'prose', colour = 'ink', centred = false, style, ...text }: Props): ReactElement {
  return (
    <Text
      {...text}
      style={[
        typeScale[kind],
        { color: palette[colour], flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
