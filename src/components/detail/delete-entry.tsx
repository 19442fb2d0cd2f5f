import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { removeEntry } from '../../store/entry-thunks';
import { useAppDispatch } from '../../store/hooks';
import { ActionButton } from '../action-button';
import { Card } from '../card';
import { QuestionDialog } from '../question-dialog';
import { showDone, showProblem } from '../toasts';

type Props = { id: string; name: string; onDeleted: () => void };

export function DeleteQuestion({ id, name, onDeleted, onClose }: Props & { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();

  async function remove(): Promise<void> {
    onClose();
    const outcome = await dispatch(removeEntry(id));
    if (!outcome.ok) return showProblem(outcome.message);
    showDone('Deleted.');
    onDeleted();
  }

  return (
    <QuestionDialog
      question={`Delete “${name}”?`}
      consequence="The entry and its reminders will be removed. This cannot be undone."
      yes="Delete"
      isDangerous
      onYes={() => void remove()}
      onNo={onClose}
    />
  );
}

/** Deletion, set apart in a card of its own. */
export function DeleteEntry(props: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card fill="redWash">
      <ActionButton title="Delete" glyph={Trash} fill="red" onPress={() => setIsAsking(true)} />
      {isAsking && <DeleteQuestion {...props} onClose={() => setIsAsking(false)} />}
    </Card>
  );
}
