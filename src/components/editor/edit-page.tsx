import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { beginEditing } from '../../store/editing';
import { useAppStore } from '../../store/hooks';
import { MissingPage } from '../frame/missing-page';
import { useServices } from '../frame/services-context';
import type { EditorParams } from '../navigation';
import { EntryEditor } from './entry-editor';

function Opened({ id, isNew, copyOf }: EditorParams): ReactElement {
  const store = useAppStore();
  const { newId } = useServices();
  const [editing] = useState(() =>
    beginEditing(store.getState(), { id: id ?? newId(), isNew: !id || isNew === '1', copyOf }),
  );
  if (editing === 'missing') return <MissingPage />;
  if (editing === 'no-room') return <Redirect href="/paywall" />;
  return <EntryEditor editing={editing} />;
}

export function EditPage(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  return <Opened key={params.id} {...params} />;
}
