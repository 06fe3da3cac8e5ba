import type { Stage } from '@deskhand/core';
import type { Hue } from '.';

const laterHues: Hue[] = ['sky', 'violet', 'pink', 'teal'];

/** A stage's colour follows from its meaning and its place among `stages`, so renaming keeps it. */
export function stageHue(stage: Stage, stages: readonly Stage[]): Hue {
  if (stage.kind !== 'active') {
    return stage.kind === 'placed' ? 'good' : 'bad';
  }
  const place = stages
    .filter(({ kind }) => kind === 'active')
    .findIndex(({ id }) => id === stage.id);
  return laterHues[(place - 1) % laterHues.length] ?? 'slate';
}
