import type { ReactElement } from 'react';

import { LineUp } from './line-up';
import { OptionPill } from './option-pill';

type Props<T> = {
  spokenAs: string;
  options: readonly T[];
  titleOf: (option: T) => string;
  chosen: T;
  onChoose: (option: T) => void;
};

/** A segmented choice. */
export function OneOf<T>({ spokenAs, options, titleOf, chosen, onChoose }: Props<T>): ReactElement {
  return (
    <LineUp role="radiogroup" aria-label={spokenAs} wraps>
      {options.map((option) => (
        <OptionPill
          key={titleOf(option)}
          role="radio"
          title={titleOf(option)}
          isChosen={option === chosen}
          onPress={() => onChoose(option)}
          grows
        />
      ))}
    </LineUp>
  );
}
