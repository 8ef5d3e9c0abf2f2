export { NewSessionScreen as default } from '../../features/session/NewSessionScreen';
