import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Glyph } from '../glyph';
import { GlyphButton } from '../glyph-button';
import { TextBox } from '../text-box';

export function SearchBox({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactElement {
  return (
    <TextBox
      spokenAs="Search"
      placeholder="Name, store, memo or site"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Glyph of={Search} points={18} />}
      after={query !== '' && <GlyphButton glyph={X} spokenAs="Clear search" onPress={() => onChange('')} bare />}
    />
  );
}
