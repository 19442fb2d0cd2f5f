export { ActivePage as default } from '../../components/lists/active-page';
