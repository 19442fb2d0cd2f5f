import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palette, size, type Colour } from '../design-tokens';

type Props = { of: LucideIcon; points?: number; colour?: Colour };

/** An icon. It is always decoration: the words beside it, or its control's name, carry the meaning. */
export function Glyph({ of: Icon, points = size.icon, colour = 'ink' }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Icon size={points} color={palette[colour]} strokeWidth={points > 32 ? 1.5 : 2.25} />
    </View>
  );
}
