export { WorkplaceListScreen as default } from '../../features/workplaces/WorkplaceListScreen';
