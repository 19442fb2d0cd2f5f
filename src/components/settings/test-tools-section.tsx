import { useState, type ReactElement } from 'react';

import { AD_BEHAVIOURS } from '../../lib/ads/ad-source';
import { STORE_BEHAVIOURS, type TestStore } from '../../lib/premium/test-store';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { sessionChanged } from '../../store/session-slice';
import { ActionButton } from '../action-button';
import { Labelled } from '../labelled';
import { OneOf } from '../one-of';
import { Section } from '../section';
import { showProblem } from '../toasts';

/** Only in builds that have the test store. */
export function TestToolsSection({ testStore }: { testStore: TestStore }): ReactElement {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const adBehaviour = useAppSelector((state) => state.session.adBehaviour);
  const [storeBehaviour, setStoreBehaviour] = useState(testStore.behaviour);
  const endSubscription = (): void =>
    void testStore.setExpiry(null).catch(() => showProblem('The test store could not be changed.'));
  return (
    <Section title="Test tools" fill="sand">
      <Labelled label="The test store">
        <OneOf
          spokenAs="Test store behaviour"
          options={STORE_BEHAVIOURS}
          titleOf={String}
          chosen={storeBehaviour}
          onChoose={(behaviour) => {
            testStore.setBehaviour(behaviour);
            setStoreBehaviour(behaviour);
          }}
        />
      </Labelled>
      <Labelled label="The ad source">
        <OneOf
          spokenAs="Ad source behaviour"
          options={AD_BEHAVIOURS}
          titleOf={String}
          chosen={adBehaviour}
          onChoose={(behaviour) => dispatch(sessionChanged({ adBehaviour: behaviour }))}
        />
      </Labelled>
      {isPremium && <ActionButton title="End the test subscription" fill="sheet" onPress={endSubscription} />}
    </Section>
  );
}
