import { useEffect, useState } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { space } from '../../design-tokens';
import type { FormKey } from '../../lib/entries/entry-form';

export type FieldScroller = {
  holdScrollView(view: ScrollView | null): void;
  holdContent(view: View | null): void;
  holdField(key: FormKey, view: View | null): void;
  reveal(key: FormKey): void;
  noteFocus(key: FormKey): void;
  /** For when the keyboard has just taken part of the view. */
  revealFocused(): void;
  hasBeenFocused(): boolean;
};

function createFieldScroller(): FieldScroller {
  let scrollView: ScrollView | null = null;
  let content: View | null = null;
  let focused: FormKey | null = null;
  const fields = new Map<FormKey, View | null>();

  function reveal(key: FormKey): void {
    if (content)
      fields
        .get(key)
        ?.measureLayout(content, (_x, y) => scrollView?.scrollTo({ y: y - space.sm, animated: false }));
  }
  const revealFocused = (): void => void (focused && Keyboard.isVisible() && reveal(focused));

  return {
    holdScrollView: (view) => void (scrollView = view),
    holdContent: (view) => void (content = view),
    holdField: (key, view) => void fields.set(key, view),
    reveal,
    noteFocus(key) {
      focused = key;
      revealFocused();
    },
    revealFocused,
    hasBeenFocused: () => focused !== null,
  };
}

/** Scrolls a field to the top of the form, where neither the keyboard nor the save bar can cover it. */
export function useFieldScroller(): FieldScroller {
  const [scroller] = useState(createFieldScroller);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', scroller.revealFocused);
    return () => shown.remove();
  }, [scroller]);
  return scroller;
}
