export { RateHistoryScreen as default } from '../../../features/workplaces/rates/RateHistoryScreen';
