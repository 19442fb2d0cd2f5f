import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapFeedback(): void {
  // A phone that cannot vibrate has lost nothing.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
