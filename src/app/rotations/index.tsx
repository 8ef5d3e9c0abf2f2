export { RotationsScreen as default } from '../../features/rotations/RotationsScreen';
