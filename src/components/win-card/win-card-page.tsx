import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, space } from '../../design-tokens';
import { captureCard, captureWidth } from '../../device/card-image/capture';
import { saveCard, shareCard } from '../../device/card-image/hand-over';
import type { Entry } from '../../lib/entries/entry';
import { CARD_THEMES, type CardTheme } from '../../lib/storage/preferences';
import { HASHTAG } from '../../lib/win-card/card-layout';
import { changePreference } from '../../store/commit';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategory, selectEntry } from '../../store/selectors';
import { ActionButton } from '../action-button';
import { Callout } from '../callout';
import { MissingPage } from '../frame/missing-page';
import { PinnedBar } from '../frame/pinned-bar';
import { StackPage } from '../frame/stack-page';
import { LineUp } from '../line-up';
import { OneOf } from '../one-of';
import { OPEN_SETTINGS } from '../system-settings';
import { copyAndTell, showDone, showIfRefused, showProblem } from '../toasts';
import { WinCardArt } from './win-card-art';

const THEME_TITLES: Record<CardTheme, string> = { red: 'Red', gold: 'Gold', mono: 'Mono' };
const WIDEST_PREVIEW = 420;

function CardMaker({ entry }: { entry: Entry }): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.data.preferences.cardPrefs.theme);
  const categoryName = useAppSelector((state) => selectCategory(state, entry.categoryId).name);
  const previewWidth = Math.min(useWindowDimensions().width - 2 * space.lg, WIDEST_PREVIEW);
  const fullSize = useRef<View>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  // Android throws at a second share while one is open.
  function withPicture(handOver: (base64: string) => Promise<void>, failure: string): void {
    setIsBusy(true);
    captureCard(fullSize.current)
      .then(handOver)
      .catch(() => showProblem(failure))
      .finally(() => setIsBusy(false));
  }

  async function save(base64: string): Promise<void> {
    const result = await saveCard(base64);
    setIsDenied(result === 'denied');
    if (result === 'saved') showDone('Win card saved.');
  }

  const card = { entry, categoryName, theme };
  const footer = (
    <PinnedBar>
      {isDenied && (
        <Callout
          mood="problem"
          glyph={ImageOff}
          message="Allow photo access in Settings to save"
          actions={[OPEN_SETTINGS]}
        />
      )}
      <LineUp wraps>
        <ActionButton
          title="Share"
          glyph={Share}
          disabled={isBusy}
          onPress={() => withPicture(shareCard, 'The card could not be shared. Try again.')}
          grows
        />
        <ActionButton
          title="Save"
          glyph={Download}
          fill="sheet"
          disabled={isBusy}
          onPress={() => withPicture(save, 'The card could not be saved. Try again.')}
          grows
        />
      </LineUp>
    </PinnedBar>
  );
  return (
    <>
      {/* The copy that is captured lies behind the page, on screen as iOS needs, and out of sight. */}
      <View aria-hidden style={styles.behind}>
        <WinCardArt {...card} width={captureWidth()} ref={fullSize} />
      </View>
      <View style={styles.page}>
        <StackPage title="Win card" footer={footer}>
          <View accessible testID="card-preview" style={styles.preview}>
            <WinCardArt {...card} width={previewWidth} />
          </View>
          <OneOf
            spokenAs="Colour"
            options={CARD_THEMES}
            titleOf={(each) => THEME_TITLES[each]}
            chosen={theme}
            onChoose={(chosen) =>
              void showIfRefused(dispatch(changePreference('cardPrefs', () => ({ theme: chosen }))))
            }
          />
          <ActionButton
            title={`Copy ${HASHTAG}`}
            glyph={Copy}
            fill="sheet"
            onPress={() => void copyAndTell(HASHTAG, 'Hashtag')}
          />
        </StackPage>
      </View>
    </>
  );
}

export function WinCardPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useAppSelector((state) => selectEntry(state, id));
  if (!entry) return <MissingPage />;
  if (entry.status !== 'won')
    return <MissingPage title="No win card yet" hint="Only an entry marked won has one." />;
  return <CardMaker entry={entry} />;
}

const styles = StyleSheet.create({
  behind: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  page: { flex: 1, backgroundColor: palette.page },
  preview: { alignItems: 'center' },
});
