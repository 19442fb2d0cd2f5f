import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { palette, space } from '../../design-tokens';
import { ActionButton } from '../action-button';
import { BlankSlate } from '../blank-slate';

type Props = { title: string; hint: string; onRetry?: () => void };

/** Stands in for the whole app, so it needs neither the store nor the router. */
export function FaultPage({ title, hint, onRetry }: Props): ReactElement {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <BlankSlate glyph={TriangleAlert} title={title} hint={hint}>
        {onRetry && <ActionButton title="Retry" onPress={onRetry} />}
      </BlankSlate>
    </ScrollView>
  );
}

export function CrashPage({ retry }: { retry: () => void }): ReactElement {
  return (
    <FaultPage title="Something went wrong" hint="Your saved lotteries are still on this device." onRetry={retry} />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  centre: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: 2 * space.xxl },
});
