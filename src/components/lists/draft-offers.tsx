import { useIsFocused } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';

import type { Draft } from '../../lib/entries/draft';
import { trimText } from '../../lib/fields/text';
import { dropDraft } from '../../store/draft-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntry, selectOfferedDrafts } from '../../store/selectors';
import { Callout } from '../callout';
import { openEditor } from '../navigation';
import { QuestionDialog } from '../question-dialog';
import { showIfRefused } from '../toasts';

const LONGEST_NAME = 40;

function DraftOffer({ draft }: { draft: Draft }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const savedName = useAppSelector((state) => selectEntry(state, draft.id)?.name);
  const letters = [...trimText(draft.changes.name ?? savedName ?? '')];
  const name = letters.slice(0, LONGEST_NAME).join('') + (letters.length > LONGEST_NAME ? '…' : '');
  return (
    <>
      <Callout
        mood="waiting"
        glyph={FilePen}
        message={name ? `Unsaved draft: ${name}` : 'You have an unsaved draft.'}
        actions={[
          { title: 'Continue', onPress: () => openEditor({ id: draft.id }) },
          { title: 'Discard', onPress: () => setIsAsking(true) },
        ]}
      />
      {isAsking && (
        <QuestionDialog
          question="Discard this draft?"
          consequence="What you typed into it will be lost."
          yes="Discard"
          isDangerous
          onYes={() => void showIfRefused(dispatch(dropDraft(draft.id)))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function Offers(): ReactElement[] {
  return useAppSelector(selectOfferedDrafts).map((draft) => <DraftOffer key={draft.id} draft={draft} />);
}

/** Under an open editor there is nothing to offer, and typing there redraws nothing here. */
export function DraftOffers(): ReactElement | null {
  return useIsFocused() ? <Offers /> : null;
}
