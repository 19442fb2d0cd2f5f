const FULL_WIDTH_OFFSET = 0xfee0;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;

/** Soft hyphens, zero-width spaces, direction marks and byte-order marks, for use inside a character class. */
export const INVISIBLE_CHARACTERS =
  '\\u00ad\\u180e\\u200b\\u200c\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff';
// A joiner stays only inside an emoji.
const INVISIBLE = new RegExp(`[${INVISIBLE_CHARACTERS}]|\\u200d(?![\\u2600-\\u2bff\\ud83c-\\ud83e])`, 'g');

/** Drops the unseen characters that web pages and chat apps leave in copied text. */
export function dropInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Turns full-width letters, digits and signs into ASCII, one for one. NFKC would also turn ①500 into 1500. */
export function narrowAscii(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET));
}
