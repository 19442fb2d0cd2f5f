export { WinCardPage as default } from '../../components/win-card/win-card-page';
