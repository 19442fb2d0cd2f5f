import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { palette, size, space, typeScale } from '../design-tokens';
import { fieldBox } from './field-box';
import { useInputSeed } from './use-input-seed';

type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

export type InputChoice = { Input: InputComponent };

export const PLAIN_INPUT: InputChoice = { Input: TextInput };

/** A sheet supplies its own kind of input, through which it follows the keyboard. */
export const InputKind = createContext(PLAIN_INPUT);

// No `maxLength`: iOS would cut text that is still being composed.
export type TextBoxProps = Omit<TextInputProps, 'maxLength' | 'defaultValue' | 'style'> & {
  spokenAs: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextBox({
  spokenAs,
  value,
  onChangeText,
  isInvalid,
  before,
  after,
  onFocus,
  ...input
}: TextBoxProps): ReactElement {
  const { Input } = use(InputKind);
  const [seed, noteTyped] = useInputSeed(value);
  const [focusedRevision, setFocusedRevision] = useState<number | null>(null);
  return (
    <View
      style={[fieldBox.box, focusedRevision === seed.revision && fieldBox.focused, isInvalid && fieldBox.invalid]}
    >
      {before}
      <Input
        {...input}
        key={seed.revision}
        aria-label={spokenAs}
        defaultValue={seed.value}
        onChangeText={(text) => {
          noteTyped(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setFocusedRevision(seed.revision);
          onFocus?.(event);
        }}
        onBlur={() => setFocusedRevision(null)}
        placeholderTextColor={palette.quiet}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {after}
    </View>
  );
}

// The box draws the focus ring, and a browser's text area grows only when told to.
const inBrowser = Platform.select({ web: { outlineStyle: 'none', fieldSizing: 'content' } }) as
  TextStyle | undefined;

const styles = StyleSheet.create({
  input: {
    ...typeScale.input,
    ...inBrowser,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.sm,
    color: palette.ink,
  },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
});
