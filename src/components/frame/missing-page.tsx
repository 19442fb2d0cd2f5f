import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../design-tokens';
import { ActionButton } from '../action-button';
import { BlankSlate } from '../blank-slate';
import { goToList } from '../navigation';
import { StackPage } from './stack-page';

type Props = { title?: string; hint?: string };

/** Where a link or a reminder leads to something that is not there. */
export function MissingPage({
  title = 'This entry no longer exists',
  hint = 'It may have been deleted.',
}: Props): ReactElement {
  return (
    <View style={styles.opaque}>
      <StackPage title="Not found">
        <BlankSlate glyph={SearchX} title={title} hint={hint}>
          <ActionButton title="Go to the list" onPress={goToList} />
        </BlankSlate>
      </StackPage>
    </View>
  );
}

// The editor's route is transparent.
const styles = StyleSheet.create({ opaque: { flex: 1, backgroundColor: palette.page } });
