import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { InputChoice } from '../text-box';

export const SHEET_INPUT = { Input: BottomSheetTextInput } as InputChoice;
