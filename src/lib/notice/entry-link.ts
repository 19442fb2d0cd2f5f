import { type FoundLink, linkIdentity, readLink } from '../fields/link';
import { linkParts } from '../fields/link-host';
import { soleValue } from './labelled-values';
import { LETTERS, type Line } from './lines';
import { anyOf, wordFinder, wordsLike } from './patterns';

const REACH = 60;
// An address that itself says "lottery" breaks a tie, and no more.
const ADDRESS_BONUS = 0.5;
const RANK = { unrelated: 0, unlabelled: 1, details: 2, application: 3 } as const;

/** The words that introduce a link. The nearest one to the link counts, and compounds come before their parts. */
const LINK_WORDS: [rank: number, source: string][] = [
  [
    RANK.unrelated,
    anyOf(
      /(?:応募|申し?込み?|エントリー|抽選)の?(?:履歴|状況|内容|規約|結果|確認|取り?消|キャンセル)|結果|当落|当選(?:確認|発表|番号)/,
      /配信(?:停止|解除|設定)|退会|解除|規約|プライバシー|個人情報|問い?合わ?せ|よくある|ヘルプ|会員登録|新規登録|入会|パスワード|マイページ|ダウンロード|インストール|友だち追加|アクセス|地図|店舗(?:一覧|情報)|会社概要|購入(?:ページ|手続|用|URL|はこちら)|支払|アンケート|公式(?:X|Twitter|Instagram|SNS)/,
      /\b(?:unsubscribe|opt out|preferences|terms|rules|privacy|faq|help|support|contact|questions|(?:create an?|your|my) account|download|follow us|instagram|twitter|map|check ?out|payment|results?|status|manage|cancel|in (?:your )?browser)\b/,
    ),
  ],
  [
    RANK.application,
    anyOf(
      /応募|申し?込|エントリー|受付|抽選(?:ページ|フォーム|サイト|URL|販売ページ|はこちら)|フォーム|リクエスト/,
      /\b(?:enter|entry|entries|apply|application|form|register|sign up|raffle (?:page|link))\b/,
    ),
  ],
  [
    RANK.details,
    anyOf(
      /詳細|詳しく|くわしく|商品ページ|特設|販売ページ/,
      /\b(?:details?|more info\w*|learn more|product page)\b/,
    ),
  ],
];
const findLinkWords = wordFinder(LINK_WORDS);
const UNRELATED_PLACE = wordsLike(
  /\/(?:unsubscribe|optout|privacy|terms|kiyaku|contact|inquiry|faq|help|support|signup|mypage)\b/,
  /^(?:apps\.apple\.com|play\.google\.com|maps\.|pic\.)/,
);
const APPLICATION_PLACE = wordsLike(/lotter|raffle|draw|chu+sen|entry|apply|oubo|forms?\b|livepocket/);
const SIGNATURE = wordsLike(/^[-=━─_*]{4}|公式(?:サイト|HP)|ホームページ|\bHP\b|発行|株式会社|\bTEL\b|〒|website/);
const POINTER = wordsLike(/こちら|コチラ|下記|以下|↓|👇|⬇|:$/, /\b(?:here|below|visit)\b/);
// A line that tells something of its own, such as "当選発表は明日です", introduces no link.
const STATEMENT = wordsLike(/\d|です|ます|ません|ください|[はが:]./, /\b(?:is|are|will|TBA)\b/);
const HAS_WORDS = new RegExp(`[${LETTERS}]{2}`);

/** How a link ends, and how the text goes on, where the link has swallowed the start of the next line. */
const SWALLOWED: [ending: RegExp, after: RegExp][] = [
  [/[^!-~]$/, /^/],
  [/#/, /^\s?#/],
  [/[A-Z](?:[a-z]{2,}|[A-Z]{3,})$/, /^(?::| [a-z\d¥])/i],
  [/\d$/, /^(?:[人回点個名件次年月日時円万]|\. [^ -~])/],
];

function hasDoubtfulEnd({ pasted, mayRunOn }: Line, { url, start, end }: FoundLink): boolean {
  if (!mayRunOn) return false;
  // Glued to the words before it, it may as well be glued to a hashtag.
  if (url.includes('#') && /\S/.test(pasted.charAt(start - 1))) return true;
  return SWALLOWED.some(
    ([ending, after]) => ending.test(url.slice(-REACH)) && after.test(pasted.slice(end, end + 3)),
  );
}

function rankOfWords(words: string): number | undefined {
  const ranks = findLinkWords(words).map(({ kind }) => kind);
  // "応募には会員登録が必要です。詳細:" is about the details, and "規約の詳細:" about the terms.
  return ranks.at(-1) === RANK.details ? (ranks.at(-2) ?? RANK.details) : ranks.at(-1);
}

const lastSentence = (words: string): string =>
  words
    .slice(-REACH)
    .split(/[。!！]|\. /)
    .findLast((part) => HAS_WORDS.test(part)) ?? '';

/** The lines over a link that may introduce it, the nearest first. */
function linesAbove(lines: Line[], at: number): string[] {
  const [nearest, further] = lines.slice(Math.max(0, at - 2), at).toReversed();
  const saysLittle = /^.{0,6}こちら.{0,4}$/.test(nearest?.plain ?? '') || !HAS_WORDS.test(nearest?.plain ?? '');
  return [nearest, saysLittle ? further : undefined].flatMap((line) =>
    line?.links.length === 0 ? [line.plain.slice(-REACH)] : [],
  );
}

function rankOfLink(url: string, beside: string[], above: string[]): number {
  const { host = '', path = '' } = linkParts(url) ?? {};
  const [before = ''] = beside;
  const hasOwnLabel = HAS_WORDS.test(before.replace(POINTER, '').replace(/URL|link|リンク/i, ''));
  const introductions = hasOwnLabel
    ? []
    : above.map(lastSentence).filter((words) => POINTER.test(words) || !STATEMENT.test(words));
  const ranked = [...beside.map(lastSentence), ...introductions]
    .map(rankOfWords)
    .find((rank) => rank !== undefined);
  if (ranked !== RANK.application && UNRELATED_PLACE.test(host + path)) return RANK.unrelated;
  const isHomePage =
    path.length <= 1 && ranked === undefined && [before, ...above].some((words) => SIGNATURE.test(words));
  if (isHomePage || ranked === RANK.unrelated) return RANK.unrelated;
  return (ranked ?? RANK.unlabelled) + (APPLICATION_PLACE.test(host + path) ? ADDRESS_BONUS : 0);
}

/** The link to the application page. Of two that are introduced alike, it takes neither. */
export function findEntryLink(lines: Line[]): string | null {
  const ranked = lines.flatMap((line, at) =>
    line.links.map(({ url, start, end, fault }, position, links) => {
      const { pasted } = line;
      const before = pasted.slice(Math.max(links[position - 1]?.end ?? 0, start - REACH), start);
      const after =
        position === links.length - 1 ? (pasted.slice(end, end + REACH).split(/[。！!※#]|\. /)[0] ?? '') : '';
      const beside = [before, after].map((words) =>
        /\d/.test(words) && STATEMENT.test(words) ? words.replace(/.*\d/, '') : words,
      );
      const isSound = !fault && !hasDoubtfulEnd(line, { url, start, end });
      return { url, isSound, rank: rankOfLink(url, beside, linesAbove(lines, at)) };
    }),
  );
  const highest = ranked.reduce((rank, link) => Math.max(rank, link.rank), RANK.unlabelled as number);
  const best = ranked.filter(({ rank }) => rank === highest);
  const [link] = best;
  if (!link?.isSound || soleValue(best.map(({ url }) => linkIdentity(url))) === null) return null;
  const reading = readLink(link.url);
  return reading.ok ? reading.value : null;
}
