import type { Scene } from '../scene';
import { activityScenes } from './activityScenes';
import { jobScenes } from './jobScenes';
import { mailScenes } from './mailScenes';
import { publicScenes } from './publicScenes';
import { recordScenes } from './recordScenes';
import { searchScenes } from './searchScenes';
import { settingsScenes } from './settingsScenes';
import { stateScenes } from './stateScenes';

/** The input of `npm run screenshots` and of the accessibility test. */
export const scenes: Scene[] = [
  ...publicScenes,
  ...searchScenes,
  ...recordScenes,
  ...jobScenes,
  ...mailScenes,
  ...activityScenes,
  ...settingsScenes,
  ...stateScenes,
];

export function getScene(name: string): Scene {
  const scene = scenes.find(item => item.name === name);
  if (!scene) {
    throw new Error(`No scene has name "${name}"`);
  }
  return scene;
}
