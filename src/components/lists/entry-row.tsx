import StickyNote from 'lucide-react-native/icons/sticky-note';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { palette, size, space } from '../../design-tokens';
import type { Entry } from '../../lib/entries/entry';
import { yenText } from '../../lib/fields/wording';
import { AppText } from '../app-text';
import { cardStyles } from '../card';
import { Glyph } from '../glyph';
import { LineUp } from '../line-up';
import { openEntry } from '../navigation';
import { EntryBadges } from './entry-badges';
import { NextDate } from './next-date';
import { useEntrySummary } from './use-entry-summary';

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const { categoryName, nextDate, countdown, followUp } = useEntrySummary(entry);
  const { id, name, storeName, status, memo: note } = entry;
  const price = entry.priceYen === null ? null : yenText(entry.priceYen);
  const sentence = [
    name,
    storeName,
    price,
    status,
    categoryName,
    nextDate,
    countdown?.label,
    note && 'has a memo',
    followUp,
  ];

  return (
    <Pressable
      role="button"
      aria-label={sentence.filter(Boolean).join(', ')}
      testID="entry-row"
      onPress={() => openEntry(id)}
      style={({ pressed }) => [
        cardStyles.box,
        styles.row,
        followUp !== null && styles.waiting,
        pressed && styles.pressed,
      ]}
    >
      <LineUp spread style={styles.heading}>
        <AppText kind="strong">{name}</AppText>
        {price && (
          <AppText kind="amount" style={styles.price}>
            {price}
          </AppText>
        )}
      </LineUp>
      {storeName && (
        <LineUp gap="xs">
          <Glyph of={Store} points={size.smallIcon} colour="quiet" />
          <AppText kind="small">{storeName}</AppText>
        </LineUp>
      )}
      <LineUp wraps style={styles.facts}>
        <EntryBadges status={status} categoryName={categoryName} />
        {note && <Glyph of={StickyNote} points={size.smallIcon} colour="quiet" />}
      </LineUp>
      <NextDate text={nextDate} countdown={countdown} />
      {followUp && <AppText kind="caption">{followUp}</AppText>}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, marginHorizontal: space.lg, marginBottom: space.sm, backgroundColor: palette.sheet },
  waiting: { backgroundColor: palette.yellowWash },
  pressed: { backgroundColor: palette.sand },
  facts: { marginVertical: 2, rowGap: space.xs },
  heading: { alignItems: 'flex-start' },
  price: { flexShrink: 0 },
});
