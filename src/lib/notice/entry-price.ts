import { readPrice } from '../fields/price';
import { type Figure, findFigures, namesOtherCurrency, plainPriceText } from '../fields/price-figures';
import type { Line } from './lines';
import type { NoticeKind } from './notice-kind';
import { wordsLike } from './patterns';

const RANK = { notPrice: 0, total: 1, unlabelled: 2, listPrice: 3, price: 4 } as const;
// More amounts than this make a price list.
const MOST_AMOUNTS = 12;
const REACH = 40;
const LONGEST_HEADING = 16;

/** The first row that the words before an amount match says what it is. */
const PRICE_WORDS: [rank: number, words: RegExp][] = [
  [
    RANK.notPrice,
    wordsLike(
      /送料(?!込|無料|別)|手数料(?!込|無料|別)|利用料|会費|月額|参加費|ドリンク|買取|相場|転売|クーポン|割引|値引|ポイント|条件|資格|購入(?:履歴|実績)|累計|内金|手付|予約金|前金|保証金|キャンセル料|オプション|別売|賞金|ギフト|商品券|約$/,
      /\b(?:shipping(?! incl)|postage|fees?|deposit|coupon|discount|resale|resell|spen[dt]|minimum|membership|voucher|gift card|worth|approx\w*|about|over)\b|CN$/,
    ),
  ],
  [RANK.total, wordsLike(/合計|総額|請求|(?:支払い?|決済)(?:予定)?金?額/, /\b(?:total|amount due)\b/)],
  [
    RANK.listPrice,
    wordsLike(/定価|希望小売|通常価格|参考価格|メーカー価格/, /\b(?:msrp|rrp|list price|regular price)\b/),
  ],
  [
    RANK.price,
    wordsLike(
      /価格|金額|料金|代金|値段|単価|売価|頒価|販売額|小計|チケット代|商品代|プライス/,
      /\b(?:price[sd]?|cost|retail|tickets?(?= ?:))\b/,
    ),
  ],
];
const NOT_A_PRICE_AFTER = wordsLike(
  /^ ?(?:\([^()]*\))? ?(?:以上|以下|未満|ごと|毎|につき|分|相当|引|割|オフ|OFF\b|キャッシュバック|の?(?:クーポン|商品券|ギフト|お買|内金|手付|予約金)|を?(?:超え|お買い上げ|プレゼント|進呈))/,
  /^ ?(?:or more|and (?:over|above)|deposit|coupon|voucher|gift|credit|minimum)/,
);
const RANGE_BEFORE = /(?:~|\bfrom|\bstarting at) ?$/i;
const RANGE_AFTER = /^ ?(?:\([^()]*\))? ?(?:~|から|より)/;
const TIMES = /^ ?(?:\([^()]*\))? ?[×✕x*] ?$/;
const PER_PACK = /(?:パック|pack|\b1P)(?:\([^()]*\))?[^\d]{0,6}$/i;
const PER_BOX = /BOX|ボックス|箱/i;
const TAX_MARK = { withTax: '税込', beforeTax: '税抜', plain: '', extra: '' };

type Amount = { figure: Figure; lead: string; rank: number; isOpenEnded: boolean };

/** What the nearest clause that says anything calls an amount. */
function rankOfWords(words: string): number | undefined {
  const clauses =
    words
      .split(/[。!※]|\. /)
      .at(-1)
      ?.split(/[、,/|]/) ?? [];
  return clauses
    .map((clause) => PRICE_WORDS.find(([, pattern]) => pattern.test(clause.trim()))?.[0])
    .findLast((rank) => rank !== undefined);
}

/** A number with no yen sign, standing where the price goes: "価格(税込):5,940". */
function isBarePrice({ digits, before, after }: Figure, hasOwnLabel: boolean): boolean {
  const isAmount = /^\d{1,3}(?:,\d{3})+$/.test(digits) || (hasOwnLabel && /^\d{3,7}$/.test(digits));
  return isAmount && /(?:^|[:】)/]|税込|価格|price) ?$/i.test(before) && /^(?:$| ?[(/~-]| ?税)/.test(after);
}

function isOpenEnded({ before, after }: Figure, next: Figure | undefined): boolean {
  return RANGE_BEFORE.test(before) || RANGE_AFTER.test(after) || (TIMES.test(after) && next?.digits !== '1');
}

function amountsOf(text: string, inherited: number | undefined): Amount[] {
  const figures = findFigures(text);
  const mayBeBare = !namesOtherCurrency(text);
  let reached = 0;
  let running = inherited;
  return figures.flatMap((figure, position) => {
    const lead = text.slice(Math.max(reached, figure.start - REACH), figure.start);
    const own = rankOfWords(lead);
    const labelled = own ?? running ?? RANK.unlabelled;
    if (!figure.inYen && !(mayBeBare && labelled > RANK.unlabelled && isBarePrice(figure, own !== undefined)))
      return [];
    reached = figure.end;
    // ¥0 is the ticket for a draw, not the product.
    const isOther = figure.kind === 'extra' || figure.digits === '0' || NOT_A_PRICE_AFTER.test(figure.after);
    if (!isOther) running = labelled;
    return [
      {
        figure,
        lead,
        rank: isOther ? RANK.notPrice : labelled,
        isOpenEnded: isOpenEnded(figure, figures[position + 1]),
      },
    ];
  });
}

/** "5,500円 価格 800円 送料": read the usual way round, each label would name the wrong amount. */
function mayHaveLabelsAfter(amounts: Amount[]): boolean {
  const closingWord = /^ (\S{2,5})(?: |$)/.exec(amounts.at(-1)?.figure.after ?? '')?.[1] ?? '';
  return amounts.length > 1 && amounts[0]?.rank === RANK.unlabelled && rankOfWords(closingWord) !== undefined;
}

function findAmounts(lines: Line[]): Amount[] {
  // A label covers the lines under it, such as one for each kind of seat.
  let inherited: number | undefined;
  return lines.flatMap(({ plain }) => {
    const text = plainPriceText(plain);
    const leavesFees = inherited === RANK.notPrice && /^[■◆●▼【※]/.test(text);
    const amounts = amountsOf(text, leavesFees ? undefined : inherited);
    const isHeading = amounts.length === 0 && text.length <= LONGEST_HEADING && !/[:】]./.test(text);
    inherited = isHeading ? rankOfWords(text) : amounts.find(({ rank }) => rank > RANK.unlabelled)?.rank;
    return mayHaveLabelsAfter(amounts) ? amounts.map((amount) => ({ ...amount, isOpenEnded: true })) : amounts;
  });
}

/** The price of the product, where the notice gives just one. Fees, thresholds and totals are set aside. */
export function findPrice(lines: Line[], { subject }: NoticeKind): number | null {
  const amounts = findAmounts(lines);
  const highest = amounts.reduce(
    (rank, amount) => Math.max(rank, amount.rank),
    subject === 'unclear' ? RANK.listPrice : (RANK.total as number),
  );
  const best = amounts.filter(({ rank }) => rank === highest);
  const isPerPack = ({ figure, lead }: Amount): boolean =>
    (PER_PACK.test(lead) && !PER_BOX.test(lead.slice(-14))) || /^ ?(?:\/|per) ?(?:パック|pack)/i.test(figure.after);
  // Card shops quote a pack beside the box that is on offer.
  const offered = best.some((amount) => !isPerPack(amount) && PER_BOX.test(amount.lead + amount.figure.after))
    ? best.filter((amount) => !isPerPack(amount))
    : best;
  if (offered.length > MOST_AMOUNTS || offered.some(({ isOpenEnded }) => isOpenEnded)) return null;
  const spelled = new Set(offered.map(({ figure }) => `${TAX_MARK[figure.kind]}${figure.digits}円`));
  const reading = readPrice([...spelled].join(' / '));
  return reading.ok ? reading.value : null;
}
