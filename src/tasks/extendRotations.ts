import { extendRotations } from '../commands/extendRotations';
import type { Task } from './task';

/** A restore or a sync can bring a rotation that is behind, hence the `records` trigger. */
export const extendRotationsTask: Task = {
  triggers: ['foreground', 'records'],
  run: extendRotations,
};
