import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, outline, palette, space } from '../../design-tokens';
import { rateOf, rateText, type CategoryTally } from '../../lib/stats/win-rates';
import { AppText } from '../app-text';
import { LineUp } from '../line-up';

export function CategoryRate({ tally }: { tally: CategoryTally }): ReactElement {
  return (
    <View accessible testID="category-rate" style={styles.row}>
      <LineUp spread wraps>
        <AppText kind="strong">{tally.name}</AppText>
        <LineUp gap="md">
          <AppText kind="small" colour="quiet">{`${tally.won}/${tally.decided} won`}</AppText>
          <AppText kind="amount">{rateText(tally)}</AppText>
        </LineUp>
      </LineUp>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${rateOf(tally) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.xs },
  track: {
    ...outline.fine,
    height: 14,
    overflow: 'hidden',
    borderRadius: corner.badge,
    backgroundColor: palette.sand,
  },
  bar: { flex: 1, backgroundColor: palette.green },
});
