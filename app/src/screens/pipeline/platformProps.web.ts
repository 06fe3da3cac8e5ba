import type { KeyboardEvent } from 'react';
import type * as Phone from './platformProps';

const directions: Record<string, [x: number, y: number]> = {
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
};

/** How far `to` lies in a direction, counting a step aside as three ahead. Infinity if it is not that way. */
function distance(
  from: DOMRect,
  to: DOMRect,
  [x, y]: [number, number],
): number {
  const [dx, dy] = [to.left - from.left, to.top - from.top];
  const ahead = dx * x + dy * y;
  const clears =
    ahead >=
    (x ? Math.min(from.width, to.width) : Math.min(from.height, to.height)) - 1;
  return clears ? ahead + 3 * Math.abs(dx * y + dy * x) : Infinity;
}

export const arrowKeyProps: typeof Phone.arrowKeyProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const direction = directions[event.key];
    if (!direction) {
      return;
    }
    const from = (event.target as HTMLElement).getBoundingClientRect();
    const [nearest] = Array.from(
      event.currentTarget.querySelectorAll<HTMLElement>('button:enabled'),
    )
      .map(button => ({
        button,
        away: distance(from, button.getBoundingClientRect(), direction),
      }))
      .filter(({ away }) => away < Infinity)
      .sort((a, b) => a.away - b.away);
    if (nearest) {
      event.preventDefault();
      nearest.button.focus();
    }
  },
};

// A browser takes every touch that starts on a scroller for itself, unless told which way it scrolls.
export const scrollsOnlyDown: typeof Phone.scrollsOnlyDown = {
  touchAction: 'pan-y',
};

// Lets a browser shift the box without laying out and painting its contents again.
export const selfContained: typeof Phone.selfContained = { contain: 'strict' };
