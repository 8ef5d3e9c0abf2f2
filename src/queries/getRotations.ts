import { findEntity, listEntities } from '../database/entities';
import type { Rotation } from '../domain/records/rotation';
import type { AppContext } from '../services/services';

export function getRotations({ database }: AppContext): Promise<Rotation[]> {
  return database.read((reader) => listEntities(reader, 'Rotation'));
}

export function getRotation({ database }: AppContext, id: string): Promise<Rotation | null> {
  return database.read((reader) => findEntity(reader, 'Rotation', id));
}
