export { PaywallPage as default } from '../components/premium/paywall-page';
