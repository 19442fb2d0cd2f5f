import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Countdown } from '../../lib/time/countdown';
import { AppText } from '../app-text';
import { LineUp } from '../line-up';

export function NextDate({ text, countdown }: { text: string; countdown: Countdown | null }): ReactElement {
  return (
    <LineUp wraps spread style={styles.line}>
      <AppText kind="small" colour="quiet">
        {text}
      </AppText>
      {countdown && (
        <AppText kind="caption" colour={countdown.urgent ? 'red' : 'greenText'}>
          {countdown.label}
        </AppText>
      )}
    </LineUp>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
