import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { LineUp } from './line-up';

/** A label and its value, read out together. Null shows "Not set". */
export function FactLine({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <LineUp spread wraps accessible style={styles.line}>
      <AppText kind="small" colour="quiet">
        {label}
      </AppText>
      <AppText kind={value ? 'caption' : 'small'} colour={value ? 'ink' : 'quiet'}>
        {value ?? 'Not set'}
      </AppText>
    </LineUp>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
