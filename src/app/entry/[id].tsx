export { DetailPage as default } from '../../components/detail/detail-page';
