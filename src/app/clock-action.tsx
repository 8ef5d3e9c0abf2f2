export { ClockActionScreen as default } from '../features/wearables/ClockActionScreen';
