import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { readClipboard } from '../../device/clipboard';
import type { EntryForm } from '../../lib/entries/entry-form';
import { fillFromNotice, memoWithNotice, undoOf, type NoticeFill } from '../../lib/entries/notice-fill';
import { trimText } from '../../lib/fields/text';
import { counted, groupDigits } from '../../lib/fields/wording';
import { isNoticeTooLong, MAX_NOTICE_LENGTH, readNotice } from '../../lib/notice/read-notice';
import { ActionButton } from '../action-button';
import { Callout } from '../callout';
import { useServices } from '../frame/services-context';
import { Labelled } from '../labelled';
import { TextBox } from '../text-box';
import { NOTHING_FILLED, useEditorTools, useFill } from './editor-context';

const TOO_LONG = `That text is too long for a notice. Copy ${groupDigits(MAX_NOTICE_LENGTH)} characters or fewer.`;

type Step =
  { at: 'start' | 'too-long' } | { at: 'by-hand'; text: string } | { at: 'read'; text: string; before: EntryForm };

export function PasteNotice({ onFilled }: { onFilled: (filled: NoticeFill) => void }): ReactElement {
  const { now } = useServices();
  const { getValues } = useFormContext<EntryForm>();
  const { filled } = useEditorTools();
  const fill = useFill();
  const memo = useWatch<EntryForm, 'memo'>({ name: 'memo' });
  const [step, setStep] = useState<Step>({ at: 'start' });

  function read(text: string): void {
    if (isNoticeTooLong(text)) return setStep({ at: 'too-long' });
    if (!trimText(text)) return setStep({ at: 'by-hand', text: '' });
    Keyboard.dismiss();
    const before = { ...getValues() };
    const found = fillFromNotice(before, readNotice(text, now()));
    fill(found.values);
    onFilled(found);
    setStep({ at: 'read', text, before });
  }

  function undo(before: EntryForm): void {
    fill(undoOf(filled, before, getValues()));
    onFilled(NOTHING_FILLED);
    setStep({ at: 'start' });
  }

  function keepAsMemo(before: EntryForm, text: string, joined: string): void {
    fill({ memo: joined });
    onFilled({
      values: { ...filled.values, memo: joined },
      marks: { ...filled.marks, memo: 'The notice’s text.' },
    });
    setStep({ at: 'read', text, before: { ...before, memo } });
  }

  const pasteButton = (
    <ActionButton
      title="Paste a notice"
      glyph={ClipboardPaste}
      fill="yellow"
      onPress={() => void readClipboard().then(read)}
    />
  );

  if (step.at === 'by-hand') {
    return (
      <>
        <Labelled label="The clipboard is empty or could not be read. Paste the notice here.">
          <TextBox
            spokenAs="Notice text"
            value={step.text}
            onChangeText={(text) => setStep({ at: 'by-hand', text })}
            multiline
          />
        </Labelled>
        <ActionButton title="Read this notice" fill="yellow" onPress={() => read(step.text)} />
      </>
    );
  }
  if (step.at !== 'read') {
    return (
      <>
        {pasteButton}
        {step.at === 'too-long' && <Callout mood="problem" glyph={TriangleAlert} message={TOO_LONG} />}
      </>
    );
  }

  const count = Object.keys(filled.values).length;
  const joined = filled.values.memo === undefined ? memoWithNotice(memo, step.text) : null;
  return (
    <>
      {pasteButton}
      <Callout
        glyph={ScanText}
        message={
          count
            ? `Filled ${counted(count, 'field')}. Check each before you save.`
            : 'That text held nothing for the empty fields.'
        }
        actions={[
          ...(count ? [{ title: 'Undo', onPress: () => undo(step.before) }] : []),
          ...(joined
            ? [{ title: 'Keep the text as the memo', onPress: () => keepAsMemo(step.before, step.text, joined) }]
            : []),
        ]}
      />
    </>
  );
}
