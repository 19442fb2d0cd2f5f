import FilePen from 'lucide-react-native/icons/file-pen';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../design-tokens';
import { NOTHING_FILLED } from '../../lib/entries/notice-fill';
import type { Editing } from '../../store/editing';
import { Callout } from '../callout';
import { CategorySlot } from './category-slot';
import { DateSlot } from './date-slot';
import { EditorContext } from './editor-context';
import { LinkSlot } from './link-slot';
import { MemoSlot } from './memo-slot';
import { PasteNotice } from './paste-notice';
import { PriceSlot } from './price-slot';
import { StatusSlot } from './status-slot';
import { StoreSlot } from './store-slot';
import { TextSlot } from './text-slot';
import { TwinWarning } from './twin-warning';
import type { FieldScroller } from './use-field-scroller';

type Props = { editing: Editing; scroller: FieldScroller; children: ReactNode };

export function EditorFields({ editing, scroller, children }: Props): ReactElement {
  const [filled, setFilled] = useState(NOTHING_FILLED);
  const tools = useMemo(() => ({ scroller, filled }), [scroller, filled]);
  const { holdScrollView, holdContent, revealFocused } = scroller;
  return (
    <EditorContext value={tools}>
      <ScrollView
        ref={holdScrollView}
        onLayout={revealFocused}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <View ref={holdContent} collapsable={false} style={styles.fields}>
          {editing.isResumed && <Callout glyph={FilePen} message="Your unsaved draft has been restored." />}
          <PasteNotice setFilled={setFilled} />
          <TextSlot name="name" label="Product name" next="storeName" />
          <CategorySlot />
          <StoreSlot />
          <LinkSlot />
          <TwinWarning id={editing.id} />
          <PriceSlot />
          <DateSlot kind="deadline" />
          <DateSlot kind="announce" />
          <StatusSlot id={editing.id} />
          <MemoSlot />
          {children}
        </View>
      </ScrollView>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  fields: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
});
