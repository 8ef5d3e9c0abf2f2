export { NewShiftScreen as default } from '../../features/shift/NewShiftScreen';
