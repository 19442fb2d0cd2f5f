import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { space } from '../design-tokens';

type Props = ViewProps & { gap?: keyof typeof space; wraps?: boolean; spread?: boolean };

/** Children side by side. Rows that hold text should wrap, since text can be twice its size. */
export function LineUp({ gap = 'sm', wraps = false, spread = false, style, ...view }: Props): ReactElement {
  return (
    <View
      {...view}
      style={[
        { flexDirection: 'row', alignItems: 'center', columnGap: space[gap], rowGap: space[gap] },
        wraps && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
