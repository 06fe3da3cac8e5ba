import type { Clock } from './clock';

/** A wait that can be cut short. A ring that comes before the wait is not missed. */
export class Alarm {
  private rung = false;
  private wake: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  ring(): void {
    this.rung = true;
    this.wake?.();
  }

  /** Without a delay, waits for a ring. */
  async wait(delayMs?: number): Promise<void> {
    if (!this.rung) {
      const cancel =
        delayMs === undefined
          ? undefined
          : this.clock.after(delayMs, () => this.ring());
      await new Promise<void>(resolve => (this.wake = resolve));
      cancel?.();
    }
    this.rung = false;
  }
}
