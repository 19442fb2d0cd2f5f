import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { palette, space } from '../design-tokens';
import { useAppDispatch } from '../store/hooks';
import { dialogsChanged } from '../store/session-slice';
import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Card } from './card';
import { InputKind, PLAIN_INPUT } from './text-box';

type Props = {
  question: string;
  consequence?: string;
  children?: ReactNode;
  yes: string;
  no?: string;
  isDangerous?: boolean;
  onYes: () => void;
  onNo: () => void;
};

/** Shown for as long as it is rendered. */
export function QuestionDialog({
  question,
  consequence,
  children,
  yes,
  no = 'Cancel',
  isDangerous,
  onYes,
  onNo,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(dialogsChanged(1));
    return () => void dispatch(dialogsChanged(-1));
  }, [dispatch]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={question} onRequestClose={onNo}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Card featured style={styles.dialog} testID="dialog" onAccessibilityEscape={onNo}>
            <AppText kind="title" role="heading">
              {question}
            </AppText>
            {consequence && <AppText>{consequence}</AppText>}
            <InputKind value={PLAIN_INPUT}>{children}</InputKind>
            <ActionButton title={yes} fill={isDangerous ? 'red' : 'green'} onPress={onYes} />
            <ActionButton title={no} fill="sheet" onPress={onNo} />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxl,
  },
  dialog: { width: '100%', maxWidth: 420, padding: space.lg, gap: space.md },
});
