import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import type { Entry } from '../../lib/entries/entry';
import { prepareSearch } from '../../lib/entries/search';
import { Glyph } from '../glyph';
import { GlyphButton } from '../glyph-button';
import { TextBox } from '../text-box';

type Props = { entries: Entry[]; query: string; onChange: (query: string) => void };

export function SearchBox({ entries, query, onChange }: Props): ReactElement {
  const [isInUse, setIsInUse] = useState(false);
  useEffect(() => (isInUse ? prepareSearch(entries) : undefined), [isInUse, entries]);
  return (
    <TextBox
      spokenAs="Search"
      placeholder="Name, store, memo or site"
      value={query}
      onChangeText={onChange}
      onFocus={() => setIsInUse(true)}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Glyph of={Search} points={18} />}
      after={query !== '' && <GlyphButton glyph={X} spokenAs="Clear search" onPress={() => onChange('')} bare />}
    />
  );
}
