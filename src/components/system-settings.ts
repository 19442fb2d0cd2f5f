import { openSystemSettings } from '../device/linking';
import type { LinkAction } from './link-button';
import { showProblem } from './toasts';

export const OPEN_SETTINGS: LinkAction = {
  title: 'Open Settings',
  onPress: () =>
    void openSystemSettings().catch(() => showProblem('Open this app’s page in the system settings yourself.')),
};
