import { anyOf } from '../patterns';

/** What a date is about. `afterWin` is what winners do next; `condition` is who may enter. */
export type Topic = 'apply' | 'lottery' | 'result' | 'winner' | 'afterWin' | 'condition' | 'other';
/** Which end of a period a date is. `deadline` is an end that, said alone, means the end of applications. */
export type Edge = 'opens' | 'ends' | 'deadline';
export type Revision = 'old' | 'new';
export type CueKind = Topic | Edge | Revision;

const APPLYING = '(?:応募|申し?込み?|エントリー|受け?付け?)';
const english = (words: RegExp): string => `\\b(?:${words.source})\\b`;

/** The words that tell what a date is, for `wordFinder`: compounds come before their parts. */
export const CUE_WORDS: [kind: CueKind | null, source: string][] = [
  [
    null,
    anyOf(
      /「[^「」]{1,60}」|『[^『』]{1,60}』|“[^“”]{1,60}”|"[^"]{1,60}"|#[^\s#\d]{1,30}/,
      `${APPLYING}(?:者|多数|時(?![間期])|番号|完了メール|(?:いただい|頂い|され)た(?:メール|アドレス))`,
      /購入(?:権利?|を?ご?希望|制限|上限|数)|(?:締め?切り?|終了)(?:後|次第)|次第終了|営業終了|ご?登録(?:の|された|いただいた)メール|会員(?:様|さま)?限定|発売記念|[受送]信分|まで有効|来店(?:の上|のうえ|いただき)/,
      english(
        /(?:chance|right|opportunity) to (?:buy|purchase|win)|entry grade|registered e-?mail|open to|by (?:e-?mail|DM|text|SMS|phone|app)|after (?:the )?(?:\w+ )?(?:closes?|ends|deadline)/,
      ),
    ),
  ],
  // The draw, named as the step before someone is told.
  [
    'winner',
    anyOf(
      /抽選(?:の(?:上|うえ|結果、)|後|を(?:行い|実施し)、)|(?:ご用意できた|購入(?:いただける|可能な)|招待された|選ばれた)(?:方|お客様)/,
    ),
  ],
  [
    'condition',
    anyOf(
      `(?:${APPLYING}|参加|抽選|購入|販売)の?(?:条件|資格|対象(?:者|期間))`,
      /条件|資格|対象(?:者|期間|となる|レシート)|(?:購入|利用|買い?上げ?)(?:履歴|実績|対象期間)|(?:会員|アプリ|事前)登録|入会|本人確認|本人認証|プレイ時間|レシート(?:有効|対象)/,
      english(
        /eligib\w+|requirements?|conditions?|qualif\w+|must have|joined|(?:accounts?|members?(?:hips?)?) (?:\w+ ){0,3}(?:created|registered|opened|active|since)|purchase history/,
      ),
    ),
  ],
  [
    'afterWin',
    anyOf(
      `(?:支払い?|入金|決済|受け?取り?|引き?換え?|キャンセル|取り?消し?|変更|当選者(?:様|さま)?(?:専用|限定|向け)?|注文|リセール|トレード|払い?戻し?)(?:の|手続き?)?${APPLYING}`,
      `${APPLYING}(?:内容)?の?(?:キャンセル|取り?消し?|変更)(?!前|後|し|いた|の|に)`,
      /購入(?:手続き?)?受け?付け?|(?:発表|当選|通知)後|(?:結果|当選|当落)確認の?(?:期限|締切)/,
    ),
  ],
  [
    'other',
    anyOf(
      `(?:先着順?|通常(?:予約|販売)?|一般(?:販売|発売)|電話|問い?合わ?せ|買取|修理|大会|入場|来場|当日券|次回の?(?:抽選)?|前回の?(?:抽選)?)の?${APPLYING}`,
      `${APPLYING}(?:完了|受付)日時?`,
      /(?:次回|前回)の?(?:抽選|当選発表)|(?:詳細|価格|日程|出演者|ラインナップ|新作|新商品|情報)(?:の?発表|(?:など|等)?(?:について)?は)|続報/,
      english(
        /(?:details|line-?up|more info\w*|prices?) (?:will be |to be |are )?(?:announced|revealed)|(?:next|previous|last) (?:raffle|draw|lottery)|entered|submitted on|applied on|(?:general|public) (?:on-?)?sales?/,
      ),
    ),
  ],
  [
    'result',
    anyOf(
      /(?:抽選|当選|当落|応募)?の?結果|当落|当否|合否|発表|はっぴょう/,
      /(?:当選|抽選)(?:者|者様)?(?:へ|に)?の?[ごお]?(?:発表|連絡|通知|メール|案内|知らせ|掲示|確定|決定|確認|DM)|当選番号|招待メール|当選(?=日| ?[:】])|(?<![\u4e00-\u9fff])(?:通知|連絡)(?=日|予定| ?[:】])/,
      english(
        /results?|outcomes?|you(?:['’]ll| will) (?:be notified|hear|find out)|notify you|let you know|hear back|(?:winners?|winning|selection) (?:announcements?|notifications?|notices?|e-?mails?)|announcements?(?= ?(?:date|:|$))|notifications?(?= ?(?:date|:))|winners?(?= ?:)/,
      ),
    ),
  ],
  [
    'apply',
    anyOf(
      `(?:購入|予約)(?:申し?込み?|応募)|抽選(?:販売|予約)?の?${APPLYING}`,
      /(?:抽選|応募)(?:券|用紙|整理券|番号)の?(?:配布|配付)|予約抽選|抽選(?:予約|参加|登録)|招待リクエスト|募集|回答|おうぼ|うけつけ/,
      `(?<!予約)${APPLYING}`,
      english(
        /entry|entries|enter|apply|applications?|registrations?|register|sign[- ]?ups?|submissions?|submit|requests?/,
      ),
    ),
  ],
  [
    'winner',
    anyOf(
      /当選(?:者|された|した|の(?:方|お客様|場合)|なさ)|当たった/,
      english(
        /winners?|(?:successful|selected|winning) (?:applicants?|entrants?|customers?|entries|participants?)|if (?:you(?:['’]re| are)? )?(?:selected|successful|win|chosen)/,
      ),
    ),
  ],
  [
    'lottery',
    anyOf(
      /抽[選せ](?:販売)?|予約(?:受け?付け?)?|先行(?:販売)?|プレオーダー|プレリザーブ|ラッフル|フォーム/,
      english(
        /(?:raffle|lottery) sales?|raffles?|lotter(?:y|ies)|draw(?:ing|s)?|ballots?|giveaway|pre-?sale|pre-?orders?|form/,
      ),
    ),
  ],
  [
    'afterWin',
    anyOf(
      /支払|入金|決済|振り?込|引き?落と?し|購入|買い?上げ?|買い?求め|注文|手続|受け?取|引き?換|引き?取|引き?渡|受け?渡|お渡し|取り?置|来店|発券|キャンセル|辞退|返信|返金|払い?戻|販売(?!店|価格|方法|数)|有効/,
      english(
        /pay(?:ments?)?|paid|charged?|purchases?d?|buy|check ?out|pick(?:ed)?[- ]?ups?|collect(?:ed|ion)?|claim(?:ed)?|redeem|redemption|cancel\w*|confirm|respond|reply|invoices?|valid|expires?/,
      ),
    ),
  ],
  [
    'other',
    anyOf(
      /発売|入荷|再販|リリース|発送|出荷|配送|お届け|納品|公演(?!名)|開催|開場|開演|上映|会期|試合|来場|入場|集合|整列|先着|セール|クーポン|ポイント|メンテナンス|休業|定休|休み|営業|棚卸|年末年始|除く|除き/,
      /送信|受信|配信|投稿|掲載|更新|公開|発行|時点|現在|以前|問い?合わ?せ|窓口|平日|毎週|生年月日|現地時間|商品名|品名|公演名|イベント名/,
      english(
        /releas(?:e[sd]?|ing)|launch(?:es|ing)?|drops?(?! your| an? )|dropping|on sale|sales?|available|ship(?:s|ped|ping|ment)?|deliver\w*|dispatch\w*|arriv\w+|show|doors|concert|performance|event|(?:sent|posted|published|updated)(?= ?:)|as of|hours|support|maintenance|coupons?|every|(?:product|item)(?= ?:)/,
      ),
    ),
  ],
  [
    'old',
    anyOf(
      /(?:変更|延長|延期|訂正|修正)前|当初|従来|[旧誤](?=[ :)】\]>]|締|応募|受付|日程)/,
      english(
        /originally|original|previously|previous|old|instead of|rather than|(?<=\()was|was(?= ?:)|before(?= ?:)|not(?= ?$)/,
      ),
    ),
  ],
  [
    'new',
    anyOf(
      /(?:変更|延長|延期|訂正|修正)後?|前倒し|繰り?[上下]げ|正しくは|最終日|(?<![ァ-ヶ\u4e00-\u9fff])[新正](?=[ :)】\]>]|締|応募|受付|日程|しい締)/,
      english(
        /extended|extending|postponed|moved|changed|rescheduled|pushed back|revised|new(?= (?:\w+ )?(?:deadline|closing|date)| ?:)|(?:now|after)(?= ?:)/,
      ),
    ),
  ],
  [
    'deadline',
    anyOf(
      /締め?切り?|締め?きり|〆切?り?|しめ[き切]り?|シメキリ|閉じ|締め|おしまい/,
      english(/deadline|closes?|closing|closed|shuts?|cut-?off|last (?:day|call|chance)/),
    ),
  ],
  [
    'ends',
    anyOf(/期限|終了|期日/, english(/ends?|ending|ended|due|until|till|through|thru|by|before|no later than/)),
  ],
  [
    'opens',
    anyOf(/開始|スタート|解禁|オープン/, english(/opens?|opening|opened|starts?|starting|begins?|from|live/)),
  ],
];

/** What stands in the place of a date that is not fixed yet. */
export const VAGUE_DATE = anyOf(
  /(?:\d{1,2}月)?[上中下初]旬|未定|後日/,
  /TB[AD]|(?:[Ee]arly|[Mm]id|[Ll]ate)[ -](?:Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6}/,
);

/** The label of the drawing itself, which is neither the deadline nor the announcement. */
export const DRAWING_DAY = /抽選日時?[ :】\t]*$/;

/** What may stand between a label and its date. */
export const LABEL_ENDING = anyOf(
  /期間|日時|日程|予定|時間|時刻|について|につきまして|メール|送信|配信|ご?連絡|通知|確認|のご案内|[日はがをもい]|\([^()]{0,20}\)/,
  english(/dates?|period|window|times?|is|are|will|be|on|at|around|and|announced|runs?|accepted/),
);

/** Telling someone. Beside a winner, it makes the date the announcement. */
export const NOTIFYING = anyOf(
  /発表|連絡|通知|メール|返信(?:いた)?し|お送り|お伝え|送付|DM|メッセージ|お知らせ|ご案内|掲示|電話|SMS|LINE/,
  english(
    /notif\w+|e-?mail(?:ed)?|contact(?:ed)?|announced?|informed|messaged?|DM(?:['’]?e?d)?|hear|told|texted|reach out|in touch|posted|revealed/,
  ),
);

/** Asking the winner to act, which is no announcement even where the act is a call or a mail. */
export const REQUESTING = anyOf(
  /ください|下さい|お願い|ない場合|無効/,
  english(/must|need to|have (?:until|to)|should|required/),
);
