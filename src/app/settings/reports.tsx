export { ReportsScreen as default } from '../../components/settings/reports/ReportsScreen';
