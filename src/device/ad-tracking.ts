import {
  getAdvertisingId,
  getTrackingPermissionsAsync,
  PermissionStatus,
  requestTrackingPermissionsAsync,
  type PermissionResponse,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import type { Consent, Tracking } from '../lib/ads/ad-request';
import { coarseContext } from './app-info';

const CONSENT_OF: Record<PermissionStatus, Consent> = {
  [PermissionStatus.GRANTED]: 'yes',
  [PermissionStatus.DENIED]: 'no',
  [PermissionStatus.UNDETERMINED]: 'unanswered',
};

const consentFrom = (response: Promise<PermissionResponse>): Promise<Consent> =>
  response.then(
    ({ status }) => CONSENT_OF[status],
    () => 'unanswered',
  );

export const tracking: Tracking = {
  systemPrompt:
    Platform.OS === 'ios'
      ? {
          read: () => consentFrom(getTrackingPermissionsAsync()),
          ask: () => consentFrom(requestTrackingPermissionsAsync()),
        }
      : null,
  identifier() {
    try {
      return getAdvertisingId();
    } catch {
      // Android throws where Google's services are missing.
      return null;
    }
  },
  context: coarseContext,
};
