export { UpcomingPage as default } from '../components/reminders/upcoming-page';
