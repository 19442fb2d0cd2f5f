import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EntryForm } from '../../lib/entries/entry-form';
import { TextBox, type TextBoxProps } from '../text-box';
import { useEditorTools } from './editor-context';
import { FormSlot } from './form-slot';

type TextKey = 'name' | 'newCategory' | 'storeName' | 'url' | 'priceYen' | 'memo';

type Props = Partial<Omit<TextBoxProps, 'value' | 'onChangeText' | 'ref'>> & {
  name: TextKey;
  label: string;
  /** The field that the keyboard's return key moves to. */
  next?: TextKey;
  below?: ReactNode;
};

export function TextSlot({ name, label, next, below, ...box }: Props): ReactElement {
  const { scroller } = useEditorTools();
  const { setFocus } = useFormContext<EntryForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<EntryForm, TextKey>({ name });
  const chaining =
    next && ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) } as const);
  return (
    <FormSlot name={name} label={label} below={below}>
      <TextBox
        {...chaining}
        {...box}
        ref={ref}
        spokenAs={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => scroller.noteFocus(name)}
        isInvalid={fieldState.invalid}
      />
    </FormSlot>
  );
}
