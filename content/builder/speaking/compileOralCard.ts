import { omit, pick } from 'es-toolkit';
import type { OralCard } from '../../../src/domain/speaking/oralTasks';
import type { Scene } from './parseScene';
import type { OralCardSource } from './schema';

export function compileOralCard(source: OralCardSource, scenes: Scene[]): OralCard {
  const scene = scenes.find(({ id }) => id === source.sceneId);
  return { ...omit(source, ['location', 'sceneId']), scene: scene && pick(scene, ['image', 'description']) };
}
