import type { ReactElement } from 'react';

import { changePreference } from '../../store/commit';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { PrivacyFacts } from '../ads/privacy-facts';
import { useServices } from '../frame/services-context';
import { StackPage } from '../frame/stack-page';
import { showIfRefused } from '../toasts';

export function AdPrivacyPage(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <StackPage title="Ad consent and tracking">
      <PrivacyFacts
        tracking={useServices().tracking}
        isPremium={useAppSelector(selectIsPremium)}
        switchConsent={useAppSelector((state) => state.data.preferences.adConsent)}
        onSwitch={(consent) => void showIfRefused(dispatch(changePreference('adConsent', () => consent)))}
      />
    </StackPage>
  );
}
