import { createContext, use } from 'react';
import { useFormContext } from 'react-hook-form';

import type { FormChanges } from '../../lib/entries/draft';
import { FORM_KEYS, type EntryForm } from '../../lib/entries/entry-form';
import type { NoticeFill } from '../../lib/entries/notice-fill';
import type { FieldScroller } from './use-field-scroller';

export type EditorTools = { scroller: FieldScroller; filled: NoticeFill };

export const EditorContext = createContext<EditorTools | null>(null);

export function useEditorTools(): EditorTools {
  const tools = use(EditorContext);
  if (!tools) throw new Error('A field is used outside the editor.');
  return tools;
}

/** Sets fields on the user's behalf. Errors on show are checked again, as they are after typing. */
export function useFill(): (changes: FormChanges) => void {
  const { setValue, trigger, getFieldState } = useFormContext<EntryForm>();
  return (changes) => {
    for (const key of FORM_KEYS) {
      const value = changes[key];
      if (value !== undefined) setValue(key, value);
    }
    const inError = FORM_KEYS.filter((key) => getFieldState(key).invalid);
    if (inError.length > 0) void trigger(inError);
  };
}
