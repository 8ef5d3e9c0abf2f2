export { RotationEditorScreen as default } from '../../features/rotations/RotationEditorScreen';
