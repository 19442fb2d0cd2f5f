import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { counted, groupDigits, yenText } from '../../lib/fields/wording';
import { rateText } from '../../lib/stats/win-rates';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium, selectWinFigures } from '../../store/selectors';
import { ActionButton } from '../action-button';
import { AppText } from '../app-text';
import { BlankSlate } from '../blank-slate';
import { Card } from '../card';
import { ScrollBody } from '../frame/scroll-body';
import { TabPage } from '../frame/tab-page';
import { openPaywall } from '../navigation';
import { Section } from '../section';
import { BlurredSample } from './blurred-sample';
import { CategoryRate } from './category-rate';

function Figures(): ReactElement {
  const { overall, pending, byCategory, wonValue } = useAppSelector(selectWinFigures);
  const counts = [
    `${groupDigits(overall.won)} won`,
    `${groupDigits(overall.decided - overall.won)} lost`,
    `${groupDigits(pending)} pending`,
  ];
  return (
    <>
      <Card fill="greenWash" featured accessible>
        <AppText kind="overline">Overall win rate</AppText>
        <AppText kind="hero">{rateText(overall)}</AppText>
        <AppText>{counts.join(' · ')}</AppText>
      </Card>
      {overall.decided === 0 ? (
        <BlankSlate
          glyph={ChartColumn}
          title="Record results to see your rate."
          hint="Mark an applied lottery won or lost."
        />
      ) : (
        <>
          <Section title="By category">
            {byCategory.map((tally) => (
              <CategoryRate key={tally.id} tally={tally} />
            ))}
          </Section>
          <Section title="Total value won" fill="yellowWash">
            <AppText kind="figure">{yenText(wonValue.yen)}</AppText>
            {wonValue.unpriced > 0 && (
              <AppText kind="small">{`${counted(wonValue.unpriced, 'item')} without price.`}</AppText>
            )}
          </Section>
        </>
      )}
    </>
  );
}

function Locked(): ReactElement {
  return (
    <>
      <Card fill="yellowWash" featured>
        <AppText kind="title">How lucky are you?</AppText>
        <AppText>See your win rate, overall and by category, and the value of all that you have won.</AppText>
        <ActionButton title="Unlock with Premium" glyph={Lock} onPress={openPaywall} />
      </Card>
      <BlurredSample />
    </>
  );
}

export function StatsPage(): ReactElement {
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <TabPage title="Stats">
      <ScrollBody>{isPremium ? <Figures /> : <Locked />}</ScrollBody>
    </TabPage>
  );
}
