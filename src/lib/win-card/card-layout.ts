export const CARD_PIXELS = { width: 1080, height: 1350 } as const;
export const HASHTAG = '#当選報告';
export const LINE_HEIGHT = 1.25;

// Lines rarely end exactly at the edge: words wrap whole, and Japanese punctuation may not start a line.
const WRAP_SLACK = 1.2;
const SMALLEST_SIZE = 16;

function emsOf(character: string): number {
  if (/[ -~]/.test(character)) return /[MWmw@%]/.test(character) ? 1 : 0.65;
  const isPictograph = character.length > 1 || /[\u2600-\u27bf]/.test(character);
  return isPictograph ? 1.3 : 1;
}

export type Box = { width: number; height: number; largestSize: number };

/** The largest type size at which all of the text fits the box. An estimate on the safe side, the same on every platform. */
export function fittingSize(text: string, { width, height, largestSize }: Box): number {
  const ems = [...text].reduce((sum, character) => sum + emsOf(character), 0) * WRAP_SLACK;
  let size = largestSize;
  while (size > SMALLEST_SIZE && Math.ceil(ems / Math.floor(width / size)) * size * LINE_HEIGHT > height) size -= 2;
  return size;
}
