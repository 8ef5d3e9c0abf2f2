export { MissedShiftsScreen as default } from '../features/missedPunches/MissedShiftsScreen';
