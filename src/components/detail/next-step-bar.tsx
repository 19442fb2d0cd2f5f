import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import type { Entry } from '../../lib/entries/entry';
import { ASK_APPLIED } from '../../lib/entries/follow-up';
import { useAppSelector } from '../../store/hooks';
import { selectFollowUp } from '../../store/selectors';
import { ActionButton } from '../action-button';
import { AppText } from '../app-text';
import { PinnedBar } from '../frame/pinned-bar';
import { LineUp } from '../line-up';
import { goBack } from '../navigation';
import { DeleteQuestion } from './delete-entry';
import { useStatusMove } from './use-status-move';

type Props = { entry: Entry; isBackFromPage: boolean; onAnswered: () => void };

/** The entry's next step, and the question that leads to it once its date has come or its page has been visited. */
export function NextStepBar({ entry, isBackFromPage, onAnswered }: Props): ReactElement | null {
  const { id, name, status } = entry;
  const { move, isResting } = useStatusMove(id);
  const followUp = useAppSelector((state) => selectFollowUp(state, entry));
  const [isOfferingDelete, setIsOfferingDelete] = useState(false);
  if (status === 'lost') return null;

  function markApplied(): void {
    onAnswered();
    void move('applied');
  }

  const question = followUp ?? (status === 'interested' && isBackFromPage ? ASK_APPLIED : null);
  return (
    <PinnedBar fill={question ? 'yellowWash' : 'bar'}>
      {question && (
        <AppText kind="strong" role="alert">
          {question}
        </AppText>
      )}
      <LineUp wraps>
        {status === 'interested' && (
          <ActionButton title="Mark applied" glyph={Check} disabled={isResting} onPress={markApplied} grows />
        )}
        {followUp === ASK_APPLIED && (
          <ActionButton title="No" fill="sheet" onPress={() => setIsOfferingDelete(true)} grows />
        )}
        {question && !followUp && <ActionButton title="Not yet" fill="sheet" onPress={onAnswered} grows />}
        {status === 'applied' && (
          <>
            <ActionButton title="Won" glyph={Trophy} disabled={isResting} onPress={() => void move('won')} grows />
            <ActionButton
              title="Lost"
              glyph={X}
              fill="sheet"
              disabled={isResting}
              onPress={() => void move('lost')}
              grows
            />
          </>
        )}
        {status === 'won' && (
          <ActionButton
            title="Make win card"
            glyph={PartyPopper}
            disabled={isResting}
            onPress={() => router.navigate({ pathname: '/win-card/[id]', params: { id } })}
            grows
          />
        )}
      </LineUp>
      {isOfferingDelete && (
        <DeleteQuestion id={id} name={name} onDeleted={goBack} onClose={() => setIsOfferingDelete(false)} />
      )}
    </PinnedBar>
  );
}
