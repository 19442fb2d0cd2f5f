import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../design-tokens';
import { AppText } from './app-text';

type Props = { label: string; isRequired?: boolean; problem?: string | null; children: ReactNode };

/** A label above a control, and its error beneath. */
export function Labelled({ label, isRequired = false, problem, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText kind="caption">
        {label}
        {isRequired && (
          <AppText kind="small" colour="quiet">
            {' (required)'}
          </AppText>
        )}
      </AppText>
      {children}
      {problem ? (
        <AppText kind="caption" colour="red" role="alert">
          {problem}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
