import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { size } from '../../design-tokens';
import { linkHost } from '../../lib/fields/link';
import { ActionButton } from '../action-button';
import { AppText } from '../app-text';
import { LineUp } from '../line-up';
import { Section } from '../section';
import { copyAndTell } from '../toasts';

/** The host stands first and alone, since a long link can hide where it really leads. */
export function LinkSection({ url, onOpen }: { url: string; onOpen: () => void }): ReactElement {
  return (
    <Section title="Application URL">
      <Pressable role="link" onPress={onOpen} style={styles.target}>
        <AppText kind="strong">{linkHost(url)}</AppText>
        <AppText kind="small" colour="greenText" numberOfLines={3} style={styles.link}>
          {url}
        </AppText>
      </Pressable>
      <LineUp wraps>
        <ActionButton title="Open" glyph={ExternalLink} fill="sheet" onPress={onOpen} grows />
        <ActionButton
          title="Copy"
          spokenAs="Copy link"
          glyph={Copy}
          fill="sheet"
          onPress={() => void copyAndTell(url, 'Link')}
          grows
        />
      </LineUp>
    </Section>
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.touch }, link: { textDecorationLine: 'underline' } });
