import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { corner, palette, size, space } from '../../design-tokens';
import type { EntryForm, FormKey } from '../../lib/entries/entry-form';
import { AppText } from '../app-text';
import { Glyph } from '../glyph';
import { Labelled } from '../labelled';
import { LineUp } from '../line-up';
import { useEditorTools } from './editor-context';

type Props = { name: FormKey; label: string; children: ReactNode; below?: ReactNode };

/** One field's place in the editor: its label, its control, its error, and its mark when a notice filled it. */
export function FormSlot({ name, label, children, below }: Props): ReactElement {
  const { scroller, filled } = useEditorTools();
  const { errors } = useFormState<EntryForm>({ name });
  const isAsFilled = useWatch<EntryForm>({ name }) === filled.values[name];
  return (
    <View ref={(view) => scroller.holdField(name, view)} collapsable={false} style={styles.slot}>
      <Labelled label={label} isRequired={name === 'name'} problem={errors[name]?.message}>
        {children}
      </Labelled>
      {isAsFilled && (
        <LineUp gap="xs" style={styles.mark}>
          <Glyph of={ScanText} points={size.smallIcon} />
          <AppText kind="small">{filled.marks[name]}</AppText>
        </LineUp>
      )}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.xs },
  mark: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.badge,
    backgroundColor: palette.yellowWash,
  },
});
