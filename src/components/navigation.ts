import { router, type Href } from 'expo-router';

/** A link or a reminder can open a screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Back to whichever tab lies beneath. */
export function closeAllScreens(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function goToList(): void {
  closeAllScreens();
  router.navigate('/');
}

export const openPaywall = (): void => router.navigate('/paywall');

const entryHref = (id: string): Href => ({ pathname: '/entry/[id]', params: { id } });
export const openEntry = (id: string): void => router.navigate(entryHref(id));
/** Always a new screen on top, whatever is open. */
export const pushEntry = (id: string): void => router.push(entryHref(id));

/** `id` names an entry or a draft; with `isNew`, the entry to be. */
export type EditorParams = { id?: string; isNew?: '1'; copyOf?: string };

export const openEditor = (params: EditorParams): void => router.navigate({ pathname: '/edit', params });
