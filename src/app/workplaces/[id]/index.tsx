export { WorkplaceScreen as default } from '../../../features/workplaces/WorkplaceScreen';
