import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, depth, outline, palette, size } from '../../design-tokens';
import { AppText } from '../app-text';
import { Glyph } from '../glyph';
import { SlotCounter } from '../premium/slot-counter';
import { TopBar } from './top-bar';

export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fill}>
      <TopBar>
        <View style={styles.logo}>
          <Glyph of={Ticket} points={26} />
        </View>
        <View style={styles.names}>
          <AppText kind="brand" maxFontSizeMultiplier={1}>
            Lottery Tracker
          </AppText>
          <AppText kind="overline" colour="quiet" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </View>
        <SlotCounter />
      </TopBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // As tall as the counter, so that the page does not shift when Premium removes that.
  names: { flex: 1, minHeight: size.control, justifyContent: 'center' },
  logo: {
    ...outline.bold,
    ...depth.control,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
    backgroundColor: palette.greenWash,
  },
});
