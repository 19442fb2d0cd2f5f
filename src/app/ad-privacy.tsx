export { AdPrivacyPage as default } from '../components/settings/ad-privacy-page';
