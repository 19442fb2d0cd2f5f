export { AppRoot as default } from '../components/frame/app-root';
export { CrashPage as ErrorBoundary } from '../components/frame/fault-page';

// A link straight to a screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
