import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findLinks } from '../../lib/fields/link';
import { ActionButton } from '../action-button';
import { AppText } from '../app-text';
import { Section } from '../section';
import { copyAndTell } from '../toasts';
import { openLink } from './open-link';

function withLinks(memo: string): ReactNode[] {
  const parts: ReactNode[] = [];
  let position = 0;
  for (const { start, end, url } of findLinks(memo)) {
    parts.push(
      memo.slice(position, start),
      <AppText key={start} role="link" colour="greenText" style={styles.link} onPress={() => void openLink(url)}>
        {memo.slice(start, end)}
      </AppText>,
    );
    position = end;
  }
  return [...parts, memo.slice(position)];
}

export function MemoSection({ memo }: { memo: string }): ReactElement {
  return (
    <Section title="Memo">
      <AppText selectable>{withLinks(memo)}</AppText>
      <ActionButton title="Copy memo" glyph={Copy} fill="sheet" onPress={() => void copyAndTell(memo, 'Memo')} />
    </Section>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
