import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { counted } from '../../lib/fields/wording';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadData, removeSetAsideRecords } from '../../store/lifecycle-thunks';
import { Callout } from '../callout';
import { QuestionDialog } from '../question-dialog';
import { showIfRefused } from '../toasts';

/** Reports the stored records that did not load. */
export function SetAsideNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const damaged = useAppSelector((state) => state.data.damaged.length);
  const unreadable = useAppSelector((state) => state.data.unreadable.length);
  const [isAsking, setIsAsking] = useState(false);
  if (damaged + unreadable === 0) return null;

  const lines = [
    damaged > 0 && `${counted(damaged, 'saved record is', 'saved records are')} damaged.`,
    unreadable > 0 && `${counted(unreadable, 'saved record')} could not be read.`,
    'Nothing was deleted, and everything else has loaded.',
  ];
  return (
    <>
      <Callout
        mood="problem"
        glyph={TriangleAlert}
        message={lines.filter(Boolean).join(' ')}
        actions={[
          { title: 'Retry', onPress: () => void dispatch(loadData()) },
          { title: 'Remove', onPress: () => setIsAsking(true) },
        ]}
      />
      {isAsking && (
        <QuestionDialog
          question={`Remove ${counted(damaged + unreadable, 'record')} that did not load?`}
          consequence="An entry among them is gone for good, and a setting goes back to its default."
          yes="Remove"
          isDangerous
          onYes={() => {
            setIsAsking(false);
            void showIfRefused(dispatch(removeSetAsideRecords()));
          }}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
