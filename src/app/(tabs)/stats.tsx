export { StatsPage as default } from '../../components/stats/stats-page';
