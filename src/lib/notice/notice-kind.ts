import { LETTERS, type Line } from './lines';
import { wordsLike } from './patterns';

export type NoticeKind = {
  /** `unclear` names no lottery but may be one, so only labelled values count. `outcome` tells of a win or a loss. */
  subject: 'lottery' | 'outcome' | 'unclear' | 'unrelated';
  isJapanese: boolean;
  /** It is Japanese, or English from a seller in Japan: either way 2/3 is in February. */
  putsMonthFirst: boolean;
  hasRounds: boolean;
};

const DENIED_LOTTERY =
  /抽選(?:販売|受付)?(?:で|制で)?は(?:あり|ござい|行い|実施し|いたし)ません|抽選(?:販売)?(?:では|は)(?:なく|行わず|せず)|抽選(?:なし|無し|不要)|\b(?:no|not an?|without an?) (?:raffle|lottery|draw|ballot)\b/gi;
const LOTTERY = wordsLike(
  /抽[選籤せ]|ちゅうせん|当選|当落|落選|ラッフル|招待(?:リクエスト|販売|制)|プレオーダー|プレリザーブ/,
  /\b(?:raffles?|lotter(?:y|ies)|draw(?:ing|s)?|ballots?|winners?|giveaway|sweepstakes?)\b/,
);
const APPLICATION = wordsLike(
  /応募|エントリー|先行|締切|締め切|〆|しめきり/,
  /\b(?:entry|entries|apply|applications?|deadline)\b/,
);
const OTHER_BUSINESS = wordsLike(
  DENIED_LOTTERY,
  /先着|アルバイト|求人|スタッフ募集|採用|セール|クーポン|メンテナンス|休業|営業時間|ご注文|発送(?:いた)?しました|請求|アンケート|受注|大会/,
  /\b(?:first[- ]come|hiring|sale ends|coupon|\d ?% off|maintenance|your order|has shipped|invoice|survey)\b/,
);
const OUTCOME = wordsLike(
  /当選おめでとう|当選(?:と(?:なり|させていただき)|(?:いた|致)?し|され|が確定(?:いた)?し)ました(?!ら|方|お客|場合|際)|当選です|^.{0,40}当選のお知らせ(?![はをが:/]|メール)|ご用意(?:(?:いた)?しました|でき(?:ました|ませんでした)|することができませんでした)|落選(?:となりました|でした)/,
  /(?<!if |whether )\b(?:congratulations|you(?:['’]ve| have)? (?:won|been selected)|you were (?:not )?selected|got ['’]em)\b/,
);
const ROUND = wordsLike(
  /[\d一二三四]次|第 ?[\d一二三四] ?[回弾期]|\d回目|先行|前半|後半|追加抽選/,
  /\b(?:round|wave|phase|pre-?sale)\b/,
);

const FROM_JAPAN = /¥|\b(?:yen|JPY|JST|Japan|Tokyo|Osaka)\b/i;

function subjectOf(text: string): NoticeKind['subject'] {
  if (OUTCOME.test(text)) return 'outcome';
  if (LOTTERY.test(text.replace(DENIED_LOTTERY, ''))) return 'lottery';
  if (OTHER_BUSINESS.test(text)) return 'unrelated';
  return APPLICATION.test(text) ? 'lottery' : 'unclear';
}

export function kindOfNotice(lines: Line[]): NoticeKind {
  const text = lines.map(({ plain }) => plain).join('\n');
  const letters = text.replace(new RegExp(`[^${LETTERS}]`, 'g'), '');
  const japaneseLetters = letters.replace(/[A-Za-z]/g, '').length;
  // An English notice may hold a Japanese name, and a Japanese one a long English name.
  const isJapanese = japaneseLetters * 5 > letters.length || /締切|応募|期間|発表|まで|\d月\d/.test(text);
  return {
    subject: subjectOf(text),
    isJapanese,
    putsMonthFirst: isJapanese || FROM_JAPAN.test(text),
    hasRounds: ROUND.test(text),
  };
}
