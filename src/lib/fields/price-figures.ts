import { dropInvisible, narrowAscii } from './pasted-characters';

/** A number in a price text, with the words on either side of it, up to the next number. */
export type Figure = {
  digits: string;
  before: string;
  after: string;
  /** Where the figure starts and ends, with its yen sign or unit. */
  start: number;
  end: number;
  inYen: boolean;
  /** `extra` is shipping, a fee, a discount or the tax itself. */
  kind: 'plain' | 'withTax' | 'beforeTax' | 'extra';
};

const FIGURE =
  /((?:[¥\\]|JPY|JP¥) ?)?(\d+(?:[,.]\d+)*(?: ?[億万千](?:\d+(?:[,.]\d+)*)?){0,3})( ?(?:円|えん|yen\b|JPY\b|¥(?! ?\d)))?/gi;
const OTHER_CURRENCY =
  /[$€£₩￦￡฿₹₱¢]|(?:^|[^a-z])(?:USD|EUR|GBP|CNY|RMB|CN¥|KRW|TWD|NTD|HKD|SGD|AUD|CAD|CHF|THB|dollars?|euros?|pounds?|yuan)(?![a-z])|\d[ 万千]?(?:米?ドル|ユーロ|ポンド|ウォン|人民元|元|원|won\b)/i;
const CONTEXT_LENGTH = 24;

const WITH_TAX =
  '税込み?|内税|総額|tax[ -]?in(?:cl(?:uded|\\.)?)?|inc(?:l(?:uding|\\.)?|\\.)? (?:of )?tax|with tax';
const BEFORE_TAX =
  '税抜き?|税別|外税|\\+ ?(?:消費)?税(?!込)|(?:\\+|plus|before|excl(?:uding|\\.)?) ?tax|tax (?:excl(?:uded|\\.)?|not included)';
const EXTRA_BEFORE =
  /(?:送料|配送料|配送費|手数料|利用料|代引き?料?|消費税額?等?|うち税|ドリンク代?|会費|参加費|shipping|postage|delivery|handling|fees?)(?:は|が|別途?|全国|一律|として|各|[ :(]|of|is)*$/i;
const EXTRA_AFTER =
  /^ ?(?:引き?|割引|値引|オフ|off\b|分|相当|還元|クーポン|の(?:送料|手数料)|(?:for |in )?(?:shipping|postage|delivery|(?:\w+ )?fee)\b(?! ?(?:is |not |: ?)?(?:incl|free|extra)))/i;

const markBefore = (words: string): RegExp => new RegExp(`(?:${words})(?:価格|金額|で|[ :)】\\]])*$`, 'i');
const markAfter = (words: string): RegExp =>
  new RegExp(`^[ -]*[(\\[【]? ?(?:各|10% ?)?(?:消費)?(?:${words})(?:価格|[ :])*`, 'i');
const TAX_MARKS = [
  { kind: 'withTax', before: markBefore(WITH_TAX), after: markAfter(WITH_TAX) },
  { kind: 'beforeTax', before: markBefore(BEFORE_TAX), after: markAfter(BEFORE_TAX) },
] as const;

/** One spelling for each sign, so that the patterns here stay short. */
export function plainPriceText(text: string): string {
  return narrowAscii(dropInvisible(text))
    .replace(/￥/g, '¥')
    .replace(/[〜∼]/g, '~')
    .replace(/[‐-―−]|ー(?=[\d¥])|ー$/g, (dash, at: number, all: string) =>
      /[ァ-ヶ]/.test(all.charAt(at - 1)) && dash === 'ー' ? dash : '-',
    )
    .replace(/(\d)[、､](?=\d)/g, '$1,')
    .replace(/\s+/g, ' ')
    .trim();
}

export function namesOtherCurrency(text: string): boolean {
  return OTHER_CURRENCY.test(text);
}

function kindOf(before: string, after: string, nextIsAmount: boolean, isFirst: boolean): Figure['kind'] {
  if (EXTRA_BEFORE.test(before) || (EXTRA_AFTER.test(after) && !(nextIsAmount && EXTRA_BEFORE.test(after))))
    return 'extra';
  for (const { kind, after: pattern } of TAX_MARKS) {
    const mark = pattern.exec(after);
    // In "7,000円(税込7,700円)" the mark belongs to the second figure.
    if (mark && !(nextIsAmount && mark[0].length === after.length)) return kind;
  }
  const closesEarlierNote = !isFirst && /\) ?$/.test(before) && /^ ?\(/.test(before);
  return (!closesEarlierNote && TAX_MARKS.find((mark) => mark.before.test(before))?.kind) || 'plain';
}

/** Every number in a text that went through `plainPriceText`, in order. */
export function findFigures(text: string): Figure[] {
  const found = Array.from(text.matchAll(FIGURE), (match) => ({
    digits: match[2] ?? '',
    start: match.index,
    end: match.index + match[0].length,
    inYen: Boolean(match[1] ?? match[3]),
  }));
  return found.map((figure, position) => {
    const next = found[position + 1];
    const before = text.slice(Math.max(found[position - 1]?.end ?? 0, figure.start - CONTEXT_LENGTH), figure.start);
    const after = text.slice(figure.end, Math.min(next?.start ?? text.length, figure.end + CONTEXT_LENGTH));
    const nextIsAmount = next !== undefined && (next.inYen || next.digits.length > 2);
    return { ...figure, before, after, kind: kindOf(before, after, nextIsAmount, position === 0) };
  });
}
