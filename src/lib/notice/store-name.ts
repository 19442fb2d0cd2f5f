import { labelledValues, labelPattern, soleValue } from './labelled-values';
import type { Line } from './lines';
import { anyOf, wordsLike } from './patterns';

const LONGEST_STORE = 60;

const STORE_LABEL = labelPattern(
  anyOf(
    /(?:[ごお]?(?:販売|実施|対象|応募|申し?込み?|購入|受け?取り?|引き?換え?|引き?渡し|取り?扱い?|開催|受付|抽選|希望)){0,2}(?:店舗名?|店名)/,
    /(?:販売|取り?扱い?|実施|受け?取り?)店|ショップ名?|ストア名?|販売サイト|販売元|販売場所|プレイガイド/,
    /(?:pick-?up )?(?:store|shop|retailer|seller)(?: name)?|sold by/,
  ),
);
const GREETING = /^(?:いつも|平素より|平素は|この度は|このたびは|日頃より)、?(.{2,30}?)を(?:ご利用|ご愛顧)/;
// A description or a list, where one name is wanted.
const NOT_ONE_STORE = wordsLike(
  /全店|各店|当店|当社|弊社|当サイト|本サービス|一部|ご希望|選択|指定|下記|以下|対象|応募|申込|店舗$|店頭|ます|ください|。|、|店[・/／]|https?:|^オンライン|^公式|^[\u4e00-\u9fff]{1,3}[^書商]店$/,
  /\b(?:all|any|selected?|participating|your)\b|^online/,
);

const SHOP_WORDS = wordsLike(
  /..[^\s開閉来当本各全書門象売扱施]店$|..(?:本店|書店|商店|電器|電機|デンキ|模型|玩具)$|^(?:カード|ホビー|トレカ|ゲーム)(?:ショップ|カフェ).|^(?:おもちゃ|模型|ホビー|デンキ|カメラ)の./,
);
// A name alone on its line, in brackets, or introducing itself with です.
const SELF_NAMED =
  /^(?:件名[:：]\s?)?[【[]([^【】[\]]{3,30})[】\]]|^(?:こん[にば]ち?ん?は[、！!\s]*)?([^。、！!【】:：]{3,30}?)(?:です(?:[^ぁ-ゖ]|$)|(?:より|から)の?お知らせ|【公式】$|$)/;
const MAIL_SENDER = /^件名[:：]\s?【([^【】]{3,30})】|^(?:差出人|From)[:：]\s?([^<>@]{2,30}) </;
const NOT_A_SENDER = /抽選|当選|結果|重要|知らせ|案内|受付|完了|確認|自動|締切|限定|先行|再送|予約/;

export function looksLikeStore(name: string): boolean {
  return SHOP_WORDS.test(name) && !/[\d０-９][/月:]|[はをがでに]\S*店$|^[・※■●◆]/.test(name);
}

function selfNamed({ pasted }: Line): string[] {
  const name = SELF_NAMED.exec(pasted)
    ?.slice(1)
    .find(Boolean)
    ?.replace(/^[^\wぁ-ヶ\u4e00-\u9fffＡ-ｚ・※■●◆]+/, '');
  return name !== undefined && looksLikeStore(name) ? [name] : [];
}

/** The store, where the notice labels it or names itself as a shop does. */
export function findStoreName(lines: Line[]): string | null {
  const named = [
    labelledValues(lines, STORE_LABEL),
    lines.flatMap(selfNamed),
    lines
      .flatMap(({ pasted }) => GREETING.exec(pasted)?.[1] ?? MAIL_SENDER.exec(pasted)?.slice(1).find(Boolean) ?? [])
      .filter((name) => !NOT_A_SENDER.test(name)),
  ].find((names) => names.length > 0);
  const store = soleValue(
    (named ?? []).map((name) =>
      name
        .slice(0, LONGEST_STORE * 2)
        .replace(/\s?[（(※].*|^[「『]|[」』]$/g, '')
        .trim(),
    ),
  );
  return store && store.length <= LONGEST_STORE && !NOT_ONE_STORE.test(store) ? store : null;
}
