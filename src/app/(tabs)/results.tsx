export { ResultsPage as default } from '../../components/lists/results-page';
