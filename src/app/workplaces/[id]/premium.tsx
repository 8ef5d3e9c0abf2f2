export { PremiumScreen as default } from '../../../features/workplaces/premiums/PremiumScreen';
