export { MainTabs as default } from '../../components/frame/main-tabs';
