import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { entryFormSchema, FORM_KEYS, type EntryForm } from '../../lib/entries/entry-form';
import type { Editing } from '../../store/editing';
import { saveEntry } from '../../store/entry-thunks';
import { useAppDispatch } from '../../store/hooks';
import { ActionButton } from '../action-button';
import { Callout } from '../callout';
import { DeleteEntry } from '../detail/delete-entry';
import { PinnedBar } from '../frame/pinned-bar';
import { closeAllScreens, goBack, openPaywall } from '../navigation';
import { QuestionDialog } from '../question-dialog';
import { hideToast, showDone } from '../toasts';
import { EditorFields } from './editor-fields';
import { EditorSheet } from './editor-sheet';
import { draftOf, isTouched, useDraftKeeping } from './use-draft-keeping';
import { useFieldScroller } from './use-field-scroller';

const resolver = zodResolver(entryFormSchema, undefined, { raw: true });

export function EntryEditor({ editing }: { editing: Editing }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm<EntryForm>({ defaultValues: editing.opening, resolver, shouldFocusError: false });
  const scroller = useFieldScroller();
  const endDraft = useDraftKeeping(editing, form);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [exit, setExit] = useState<(() => void) | null>(null);
  const isBusy = useRef(false);
  useEffect(hideToast, []);

  const leave = useCallback(
    (navigate: () => void = goBack) => {
      isBusy.current = true;
      endDraft();
      Keyboard.dismiss();
      setExit(() => navigate);
    },
    [endDraft],
  );

  const { getValues } = form;
  const closeIfUntouched = useCallback(() => {
    if (isBusy.current) return false;
    const mustAsk = isTouched(editing, getValues());
    if (mustAsk) setIsAskingToDiscard(true);
    else leave();
    return !mustAsk;
  }, [editing, getValues, leave]);

  async function save(values: EntryForm): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    const outcome = await dispatch(saveEntry(draftOf(editing, values)));
    if (outcome.ok) {
      return leave(() => {
        goBack();
        showDone('Saved.');
      });
    }
    isBusy.current = false;
    setProblem(outcome.needsPremium ? null : outcome.message);
    if (outcome.needsPremium) openPaywall();
  }

  function goToFirstError(errors: FieldErrors<EntryForm>): void {
    const first = FORM_KEYS.find((key) => errors[key]);
    if (!first) return;
    form.setFocus(first);
    scroller.reveal(first);
    AccessibilityInfo.announceForAccessibility(errors[first]?.message ?? '');
  }

  function focusFirstBlank(): void {
    const isUndisturbed = !scroller.hasBeenFocused() && !isTouched(editing, getValues());
    if (editing.isNew && isUndisturbed) form.setFocus(editing.isCopy ? 'storeName' : 'name');
  }

  return (
    <EditorSheet
      title={editing.isNew ? 'New lottery' : 'Edit lottery'}
      onOpened={focusFirstBlank}
      onCloseWanted={closeIfUntouched}
      exit={exit}
    >
      <FormProvider {...form}>
        <EditorFields editing={editing} scroller={scroller}>
          {!editing.isNew && (
            <DeleteEntry id={editing.id} name={editing.saved.name} onDeleted={() => leave(closeAllScreens)} />
          )}
        </EditorFields>
      </FormProvider>
      <PinnedBar>
        {problem && <Callout mood="problem" glyph={TriangleAlert} message={problem} />}
        <ActionButton title="Save" onPress={() => void form.handleSubmit(save, goToFirstError)()} />
      </PinnedBar>
      {isAskingToDiscard && (
        <QuestionDialog
          question="Discard your changes?"
          consequence="What you typed has not been saved."
          yes="Discard"
          no="Keep editing"
          isDangerous
          onYes={() => {
            setIsAskingToDiscard(false);
            leave();
          }}
          onNo={() => setIsAskingToDiscard(false)}
        />
      )}
    </EditorSheet>
  );
}
