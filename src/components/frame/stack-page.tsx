import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { GlyphButton } from '../glyph-button';
import { goBack } from '../navigation';
import { ScrollBody } from './scroll-body';
import { TopBar } from './top-bar';

type Props = {
  title: string;
  exit?: 'Back' | 'Close';
  corner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen that covers the tabs. */
export function StackPage({ title, exit = 'Back', corner, footer, children }: Props): ReactElement {
  return (
    <View style={styles.fill}>
      <TopBar>
        <GlyphButton glyph={exit === 'Back' ? ChevronLeft : X} spokenAs={exit} onPress={goBack} />
        <AppText kind="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.fill}>
          {title}
        </AppText>
        {corner}
      </TopBar>
      <ScrollBody>{children}</ScrollBody>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
