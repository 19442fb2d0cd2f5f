export { notificationPermission } from './permission';
export { scheduler } from './scheduler';
export { watchReminders } from './taps';
