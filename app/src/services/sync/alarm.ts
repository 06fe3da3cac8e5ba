/** A wait that can be cut short. A ring that comes before the wait is not missed. */
export class Alarm {
  private rung = false;
  private wake: (() => void) | undefined;

  ring(): void {
    this.rung = true;
    this.wake?.();
  }

  /** Without a delay, waits for a ring. */
  async wait(delayMs?: number): Promise<void> {
    if (!this.rung) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>(resolve => {
        this.wake = resolve;
        timer =
          delayMs === undefined ? undefined : setTimeout(resolve, delayMs);
      });
      clearTimeout(timer);
    }
    this.rung = false;
  }
}
