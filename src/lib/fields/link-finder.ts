import { linkHost } from './link-host';
import { narrowAscii } from './pasted-characters';

export type FoundLink = { start: number; end: number; url: string };
/** Something that starts as a link. A `fault` says why it would not open the page meant. */
export type LinkCandidate = FoundLink & { fault: 'cutOff' | 'badHost' | null };

const SCHEME_IN_ANY_WIDTH = /[hｈ][tｔ]{2}[pｐ][sｓ]?[:：][/／]{2}(?:[ａ-ｚ０-９][！-＇＊-～!-~ー−]*)?/gi;
const ASCII_RUN = /[!#-;=?-_a-~]*/y;
const LETTER_RUN =
  /[\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u052f々ぁ-ゖァ-ヺー・\u3400-\u9fff\uac00-\ud7a3０-９Ａ-Ｚａ-ｚｦ-ﾟ]+/y;
const MORE_OF_THE_LINK = /^(?:\/|[?&#=.][\w%])/;
const PARTICLE = /^(?:から|より|まで|です|[にでをへはがとのも・])/;
// A second link glued to the first. After "=" or "/" it is the target of a redirect, and part of the first.
const GLUED_LINK = /[^=/?#*]https?:\/\//i;
const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

function runAt(pattern: RegExp, text: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0] ?? '';
}

/** Japanese puts no space after a link, yet links can hold Japanese: tells the two apart. */
function continuesLink(letters: string, previous: string, following: string, inHost: boolean): boolean {
  if (inHost) return /^[\w-]*\.[a-z]/i.test(following) && !PARTICLE.test(letters);
  if (MORE_OF_THE_LINK.test(following) || /^[\u00c0-\u052f]/.test(letters)) return true;
  if (/[=#+]/.test(previous)) return true;
  if (PARTICLE.test(letters) || /^[:：]/.test(following)) return false;
  return /[/_-]/.test(previous)
    ? !/(?:ます|です|さい)$/.test(letters)
    : !/[ぁ-ゖ]/.test(letters) && /^(?:\s|$)/.test(following);
}

function tokenEnd(text: string, from: number): number {
  let end = from;
  let inHost = true;
  for (;;) {
    const ascii = runAt(ASCII_RUN, text, end);
    end += ascii.length;
    inHost &&= !/[/?#]/.test(ascii);
    const letters = runAt(LETTER_RUN, text, end);
    const next = end + letters.length;
    if (letters === '' || !continuesLink(letters, text.charAt(end - 1), text.slice(next, next + 64), inHost))
      return end;
    end = next;
  }
}

/** The length of a token up to a bracket that belongs to the sentence around it. */
function balancedLength(token: string): number {
  const open: number[] = [];
  for (let at = 0; at < token.length; at += 1) {
    const sign = token.charAt(at);
    if (CLOSERS[sign]) open.push(at);
    else if (')]}'.includes(sign)) {
      const opener = open.pop();
      if (opener === undefined) return at;
      if (CLOSERS[token.charAt(opener)] !== sign) return open[0] ?? opener;
    }
  }
  return open[0] ?? token.length;
}

function hasUsableHost(url: string): boolean {
  const host = linkHost(url);
  // Browsers and phones disagree on where a backslash before the path leads.
  return (
    host !== null && /^\[|^localhost$|^[^.]+(?:\.[^.]+)+$/.test(host) && !/^https?:\/\/(?:\/|[^/?#]*\\)/.test(url)
  );
}

function candidateAt(text: string, start: number, token: string): LinkCandidate {
  const body = token.slice(0, balancedLength(token));
  // A link that stands alone has no sentence whose "?" or "!" it could have taken.
  const punctuation = body.length === text.length ? '.,' : ".,;:!?'*";
  let length = body.length;
  while (punctuation.includes(body.charAt(length - 1))) length -= 1;
  const url = body.slice(0, length).replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const end = start + length;
  const isCutOff = /^(?:[…‥]|\.{3})/.test(text.slice(end, end + 3));
  return { start, end, url, fault: isCutOff ? 'cutOff' : hasUsableHost(url) ? null : 'badHost' };
}

/** Everything in a text that starts with http:// or https://, sound or not. */
export function findLinkCandidates(typed: string): LinkCandidate[] {
  const text = typed.replace(SCHEME_IN_ANY_WIDTH, (wide) => narrowAscii(wide).replace(/[ー−]/g, '-'));
  const scheme = /https?:\/\//gi;
  const candidates: LinkCandidate[] = [];
  for (let match = scheme.exec(text); match; match = scheme.exec(text)) {
    const end = tokenEnd(text, scheme.lastIndex);
    for (let start = match.index; start < end;) {
      const glued = text.slice(start, end).search(GLUED_LINK);
      const next = glued < 0 ? end : start + glued + 1;
      candidates.push(candidateAt(text, start, text.slice(start, next)));
      start = next;
    }
    scheme.lastIndex = end;
  }
  return candidates;
}

/** The http(s) links in free text, with their places in it. */
export function findLinks(text: string): FoundLink[] {
  return findLinkCandidates(text)
    .filter(({ fault }) => fault === null)
    .map(({ start, end, url }) => ({ start, end, url }));
}
