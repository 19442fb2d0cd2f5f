import type { Tracking } from '../lib/ads/ad-request';
import { coarseContext } from './app-info';

/** A browser has neither a prompt nor an advertising identifier. */
export const tracking: Tracking = { systemPrompt: null, identifier: () => null, context: coarseContext };
