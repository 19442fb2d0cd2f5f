import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_PIXELS } from '../../lib/win-card/card-layout';

export const CARD_FILE_NAME = 'win-card.png';

/** Lay the card out this wide: a capture is sharp only when it is not scaled. */
export function captureWidth(): number {
  return CARD_PIXELS.width / PixelRatio.get();
}

/** The PNG, in base64. */
export async function captureCard(view: View | null): Promise<string> {
  // Sizes are points on iOS, and pixels everywhere else.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: CARD_PIXELS.width / scale,
    height: CARD_PIXELS.height / scale,
  });
}
