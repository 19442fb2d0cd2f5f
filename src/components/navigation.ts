import { router } from 'expo-router';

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
export const openEntry = (id: string): void => router.navigate({ pathname: '/entry/[id]', params: { id } });

/** `id` names an entry or a draft; with `isNew`, the entry to be. */
export type EditorParams = { id?: string; isNew?: '1'; copyOf?: string };

export const openEditor = (params: EditorParams): void => router.navigate({ pathname: '/edit', params });
