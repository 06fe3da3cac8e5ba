import type { Clock } from './clock';

/** A timer that `interrupt` ends early. An interrupt before `wait` makes that wait return immediately. */
export class InterruptibleTimer {
  private interrupted = false;
  private wake: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  interrupt(): void {
    this.interrupted = true;
    this.wake?.();
  }

  /** Without `delayMs`, waits until interrupted. */
  async wait(delayMs?: number): Promise<void> {
    if (!this.interrupted) {
      const cancel =
        delayMs === undefined
          ? undefined
          : this.clock.after(delayMs, () => this.interrupt());
      await new Promise<void>(resolve => (this.wake = resolve));
      cancel?.();
    }
    this.interrupted = false;
  }
}
