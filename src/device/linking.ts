export { openSettings as openSystemSettings, openURL as openInBrowser } from 'expo-linking';
