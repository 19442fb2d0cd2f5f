import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { writeClipboard } from '../device/clipboard';
import { SECOND } from '../lib/time/spans';
import type { Outcome } from '../store/commit';
import type { LinkAction } from './link-button';

export type ToastContent = {
  mood: 'good' | 'problem' | 'reminder';
  message: string;
  action?: LinkAction;
  /** Makes the message itself a button. */
  onPress?: () => void;
};

const SHORT = 3 * SECOND;
const LONG = 8 * SECOND;

export function showToast(content: ToastContent): void {
  const visibilityTime = content.mood === 'good' && !content.action ? SHORT : LONG;
  Toast.show({ type: 'card', props: content, visibilityTime, autoHide: content.mood !== 'reminder' });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export const showDone = (message: string, action?: LinkAction): void =>
  showToast({ mood: 'good', message, action });
export const showProblem = (message: string): void => showToast({ mood: 'problem', message });
export const hideToast = (): void => Toast.hide();

/** For a change whose success shows on the screen by itself. */
export async function showIfRefused(change: Promise<Outcome>): Promise<void> {
  const outcome = await change;
  if (!outcome.ok) showProblem(outcome.message);
}

export async function copyAndTell(text: string, what: string): Promise<void> {
  if (await writeClipboard(text)) showDone(`${what} copied.`);
  else showProblem(`${what} could not be copied.`);
}
