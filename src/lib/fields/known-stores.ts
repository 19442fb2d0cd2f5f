import { linkParts } from './link-host';

// A site covers its subdomains. Malls and makers are listed by the subdomain or path of their own shop alone.
const STORE_SITES: Record<string, string> = {
  'pokemoncenter-online.com': 'ポケモンセンターオンライン',
  'shop.pokemon.co.jp': 'ポケモンセンター',
  'store-jp.nintendo.com': 'マイニンテンドーストア',
  'store.sony.jp': 'ソニーストア',
  'store.jp.square-enix.com': 'スクウェア・エニックス e-STORE',
  'p-bandai.jp': 'プレミアムバンダイ',
  'takaratomymall.jp': 'タカラトミーモール',
  'ricohimagingstore.com': 'リコーイメージングストア',

  'yodobashi.com': 'ヨドバシカメラ',
  'biccamera.com': 'ビックカメラ',
  'kojima.net': 'コジマ',
  'sofmap.com': 'ソフマップ',
  'joshinweb.jp': 'ジョーシン',
  'joshin.co.jp': 'ジョーシン',
  'edion-cp.com': 'エディオン',
  'edion.com': 'エディオン',
  'online.nojima.co.jp': 'ノジマオンライン',
  'yamada-denki.jp': 'ヤマダデンキ',
  'yamada-denkiweb.com': 'ヤマダデンキ',
  'ksdenki.com': 'ケーズデンキ',

  'geo-online.co.jp': 'ゲオ',
  'amazon.co.jp': 'Amazon',
  'books.rakuten.co.jp': '楽天ブックス',
  '7net.omni7.jp': 'セブンネットショッピング',
  'aeonretail.com': 'イオンスタイルオンライン',
  'apitashop.com': 'アピタ・ピアゴ オンラインショップ',
  'hmv.co.jp': 'HMV',
  'tower.jp': 'タワーレコード',
  'shop-shimamura.com': 'しまむらパーク',
  'toysrus.co.jp': 'トイザらス',

  'amiami.jp': 'あみあみ',
  'animate-onlineshop.jp': 'アニメイト',
  '1999.co.jp': 'ホビーサーチ',
  'suruga-ya.jp': '駿河屋',
  'furu1.net': '古本市場',
  'c-labo.jp': 'カードラボ',
  'yellowsubmarine.co.jp': 'イエローサブマリン',
  'dorasuta.membercard.jp': 'ドラゴンスター',
  'toycomp.membercard.jp': 'トイコンプ',
  'otakarasouko.com': 'お宝創庫',

  'nike.com/jp/launch': 'Nike SNKRS',
  'nike.com/launch': 'Nike SNKRS',
  'atmos-tokyo.com': 'アトモス',
  'mita-sneakers.co.jp': 'ミタスニーカーズ',
  'billys-tokyo.net': 'ビリーズ',
  'undefeated.jp': 'アンディフィーテッド',
  'abc-mart.net': 'ABCマート',
  'ginza.doverstreetmarket.com': 'ドーバー ストリート マーケット ギンザ',

  'eplus.jp': 'イープラス',
  'pia.jp': 'チケットぴあ',
  'l-tike.com': 'ローソンチケット',
  'ticket.rakuten.co.jp': '楽天チケット',
  'tixplus.jp': 'チケプラ',
  'cnplayguide.com': 'CNプレイガイド',
};

const SHARED_SITES = [
  // Tickets, draws and events
  'livepocket.jp cloud-pass.jp passmarket.yahoo.co.jp peatix.com teket.jp tiget.net eventbrite.com airrsv.net',
  // Forms
  'google.com forms.gle forms.office.com forms.microsoft.com forms.cloud.microsoft form.run formzu.net form-mailer.jp',
  'tayori.com questant.jp typeform.com jotform.com surveymonkey.com select-type.com customform.jp kintoneapp.com',
  // Social networks and blogs
  'x.com twitter.com line.me lin.ee instagram.com facebook.com threads.net threads.com tiktok.com youtube.com youtu.be',
  'bsky.app discord.com discord.gg note.com ameblo.jp livedoor.jp prtimes.jp apps.apple.com',
  // Short links and link pages
  't.co bit.ly tinyurl.com x.gd is.gd ow.ly buff.ly goo.gl amzn.to amzn.asia r10.to linktr.ee lit.link onelink.me page.link',
  // Malls
  'rakuten.co.jp rakuten.ne.jp shopping.yahoo.co.jp mercari.com mercari-shops.com qoo10.jp',
  // Round-ups and affiliate redirects
  'nyuka-now.com snkrdunk.com uptodate.tokyo sneakerwars.jp pokeca-navi.jp a8.net valuecommerce.com linksynergy.com moshimo.com accesstrade.net',
  // Shop hosting
  'membercard.jp thebase.in base.shop base.ec stores.jp myshopify.com shop-pro.jp ocnk.net booth.pm square.site wixsite.com',
];

let sharedSites: Set<string> | undefined;

/** "a.b.jp" gives "a.b.jp", "b.jp" and "jp": whole labels only, so that look-alikes never match. */
function domainsOf(host: string): string[] {
  return host.split('.').map((_, position, labels) => labels.slice(position).join('.'));
}

/** The store that a link's site belongs to, where the bundled table knows it. */
export function knownStoreFor(url: string): string | null {
  const parts = linkParts(url);
  if (!parts) return null;
  const [, first = '', second = ''] = parts.path.split('/');
  const sites = domainsOf(parts.host).flatMap((domain) => [
    `${domain}/${first}/${second}`,
    `${domain}/${first}`,
    domain,
  ]);
  const site = sites.find((name) => Object.hasOwn(STORE_SITES, name));
  return site === undefined ? null : (STORE_SITES[site] ?? null);
}

/** Whether many stores use the link's host, so that it says nothing about which one this is. */
export function isSharedPlatform(url: string): boolean {
  const sites = (sharedSites ??= new Set(SHARED_SITES.join(' ').split(' ')));
  const host = linkParts(url)?.host;
  return host !== undefined && domainsOf(host).some((domain) => sites.has(domain)) && knownStoreFor(url) === null;
}
