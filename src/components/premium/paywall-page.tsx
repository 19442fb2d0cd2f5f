import { useNavigation } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';

import { watchConnection } from '../../device/network';
import { FREE_ENTRY_LIMIT } from '../../lib/premium/entitlement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restorePurchases, subscribe } from '../../store/premium-thunks';
import { selectHasRoom } from '../../store/selectors';
import { ActionButton } from '../action-button';
import { AppText } from '../app-text';
import { Callout } from '../callout';
import { Card } from '../card';
import { PinnedBar } from '../frame/pinned-bar';
import { useServices } from '../frame/services-context';
import { StackPage } from '../frame/stack-page';
import { LineUp } from '../line-up';
import { MenuItem } from '../menu-item';
import { goBack } from '../navigation';
import { showDone } from '../toasts';
import { RESTORE_TEXT, STORE_UNAVAILABLE } from './billing-text';

const BENEFITS = [
  { glyph: InfinityIcon, title: 'Unlimited entries', detail: 'Track every lottery that you enter' },
  { glyph: Bell, title: 'Reminders', detail: 'Before deadlines and on announcement days' },
  { glyph: ChartColumn, title: 'Statistics', detail: 'Your win rate, overall and by category' },
  { glyph: Ban, title: 'No ads', detail: 'The banner goes at once' },
];

/** Asked for again whenever the connection changes. Undefined while the first answer is on its way. */
function useMonthlyPrice(): { localizedPrice: string } | 'unavailable' | undefined {
  const { billing } = useServices();
  const [price, setPrice] = useState<{ localizedPrice: string } | 'unavailable'>();
  useEffect(() => watchConnection(() => void billing.getMonthlyPrice().then(setPrice)), [billing]);
  return price;
}

export function PaywallPage(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { testStore } = useServices();
  const hasRoom = useAppSelector(selectHasRoom);
  const price = useMonthlyPrice();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function succeed(message: string): void {
    showDone(message);
    // The user may have closed the Paywall while the store was thinking.
    if (navigation.isFocused()) goBack();
  }

  function fail(message: string | null): void {
    setProblem(message);
    setIsBusy(false);
  }

  async function buy(): Promise<void> {
    setIsBusy(true);
    const answer = await dispatch(subscribe());
    if (typeof answer !== 'string') succeed('Premium is on.');
    else fail(answer === 'error' ? 'The purchase did not go through. Try again.' : null);
  }

  async function restore(): Promise<void> {
    setIsBusy(true);
    const result = await dispatch(restorePurchases());
    (result === 'restored' ? succeed : fail)(RESTORE_TEXT[result]);
  }

  const message = price === 'unavailable' ? STORE_UNAVAILABLE : problem;
  return (
    <StackPage
      title="Premium"
      exit="Close"
      footer={
        <PinnedBar>
          {message && <Callout mood="problem" glyph={TriangleAlert} message={message} />}
          <LineUp wraps>
            <ActionButton
              title="Subscribe"
              disabled={isBusy || typeof price !== 'object'}
              onPress={() => void buy()}
              grows
            />
            <ActionButton title="Restore" fill="sheet" disabled={isBusy} onPress={() => void restore()} />
          </LineUp>
        </PinnedBar>
      }
    >
      <Card fill="greenWash" featured>
        <AppText kind="title">Never miss a lottery</AppText>
        {!hasRoom && (
          <AppText>{`The free plan holds ${FREE_ENTRY_LIMIT} entries. Delete one to make room, or lift the limit.`}</AppText>
        )}
        {price === undefined && <AppText colour="quiet">Asking the store for the price…</AppText>}
        {typeof price === 'object' && (
          <AppText>
            <AppText kind="hero">{price.localizedPrice}</AppText> a month
          </AppText>
        )}
      </Card>
      {testStore && (
        <Callout mood="waiting" glyph={FlaskConical} message="This is a test store: nothing is charged." />
      )}
      <Card fill="violetWash">
        {BENEFITS.map((benefit) => (
          <MenuItem key={benefit.title} {...benefit} />
        ))}
      </Card>
    </StackPage>
  );
}
