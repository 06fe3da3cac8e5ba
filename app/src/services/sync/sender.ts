import {
  ApiError,
  writeHeaders,
  type Problem,
  type RequestOf,
  type RouteName,
} from '@deskhand/core';
import { problemOf } from '../../api/answers';
import { sendable } from '../../redux/commands/order';
import { holdUpChanged } from '../../redux/slice/connectionSlice';
import {
  commandsProgressed,
  commandsRemoved,
  type Command,
} from '../../redux/slice/outboxSlice';
import type { AppStore } from '../../redux/store';
import { InterruptibleTimer } from './interruptibleTimer';
import type { Clock } from './clock';
import type { Reader } from './reader';

type SenderEvents = {
  /** Whether the command is on the device yet. None is sent before that. */
  isStored(command: Command): boolean;
  onAccepted(command: Command, answer: unknown): void;
  /** Any try that did not succeed, whether or not there will be another. */
  onFailed(command: Command, problem: Problem): void;
  onRefused(command: Command, problem: Problem): void;
  /** Nothing more can go out for now. */
  onStalled(): void;
};

const retryGapMs = 2_000;
const maxServerErrors = 5;
const sweepDelayMs = 500;
// Limits how many commands are sent again if the app is terminated during a batch.
const maxBatchSize = 100;

/** Each cache update replays the outbox and renders the screen, so a backlog's responses are stored in batches. */
const getBatchSize = (commandCount: number): number =>
  Math.min(Math.max(Math.floor(commandCount / 3), 1), maxBatchSize);

const keysOf = (commands: Command[]): string[] =>
  commands.map(({ key }) => key);

/** Sends the outbox in order, one command at a time, for as long as it takes. */
export class Sender {
  private stopped = false;
  private serverErrors = 0;
  private cancelSweep: (() => void) | undefined;
  private readonly timer: InterruptibleTimer;
  private readonly flushResolvers: (() => void)[] = [];

  constructor(
    private readonly reader: Reader,
    private readonly store: AppStore,
    private readonly clock: Clock,
    private readonly events: SenderEvents,
  ) {
    this.timer = new InterruptibleTimer(clock);
  }

  async run(): Promise<void> {
    while (!this.stopped) {
      const batch = this.getNextBatch();
      const pauseMs = batch.length > 0 ? await this.send(batch) : undefined;
      if (pauseMs !== 0) {
        this.events.onStalled();
        this.resolveFlushes();
        await this.timer.wait(pauseMs);
      }
    }
  }

  wake(): void {
    this.timer.interrupt();
  }

  /** Resolves when the outbox is empty or blocked. */
  async flushQueue(): Promise<void> {
    if (!this.stopped) {
      this.wake();
      await new Promise<void>(resolve => this.flushResolvers.push(resolve));
    }
  }

  stop(): void {
    this.stopped = true;
    this.resolveFlushes();
    this.cancelSweep?.();
    this.timer.interrupt();
  }

  /** A command leaves the device only once its result is stored there. */
  async sweep(): Promise<void> {
    this.cancelSweep?.();
    this.cancelSweep = undefined;
    const accepted = this.store
      .getState()
      .outbox.commands.filter(({ status }) => status === 'accepted');
    await this.store.saveCache().then(
      () => this.store.dispatch(commandsRemoved(keysOf(accepted))),
      // They stay for the next sweep.
      () => undefined,
    );
  }

  private resolveFlushes(): void {
    this.flushResolvers.splice(0).forEach(resolve => resolve());
  }

  private getNextBatch(): Command[] {
    const { outbox, connection } = this.store.getState();
    // Known to be offline, a command stays untried, so Undo can still take it back.
    const commands = connection.online ? [...sendable(outbox.commands)] : [];
    const batch = commands.slice(0, getBatchSize(commands.length));
    return batch.every(this.events.isStored) ? batch : [];
  }

  /** Stops at the first failure, and resolves with how long to pause before the next try. */
  private async send(batch: Command[]): Promise<number> {
    const answers = new Map<Command, unknown>();
    let failure: unknown;
    this.mark(batch, 'tried');
    await this.reader
      .fileAnswer(async () => {
        await this.postInTurn(batch, answers).catch(error => (failure = error));
        return batch.filter(this.isNews).map(command => answers.get(command));
      })
      .catch(error => (failure = error));
    if (answers.size > 0) {
      this.accept(answers);
    }
    const failed = batch[answers.size];
    return failed && failure ? this.pauseAfter(failed, failure) : 0;
  }

  private async postInTurn(
    batch: Command[],
    answers: Map<Command, unknown>,
  ): Promise<void> {
    for (const command of batch) {
      if (this.stopped) {
        return;
      }
      const { key, route, request, madeAt, source } = command;
      const headers = {
        [writeHeaders.key]: key,
        [writeHeaders.ageMs]: String(Math.max(this.clock.now() - madeAt, 0)),
        [writeHeaders.source]: source,
      };
      answers.set(
        command,
        await this.reader.reach(route, request as RequestOf<RouteName>, {
          headers,
        }),
      );
    }
  }

  /** A resent command gets its first answer again. If that is older than the cache, the feed would never correct it. */
  private readonly isNews = ({ status, firstCursor }: Command): boolean =>
    status === 'queued' ||
    firstCursor === this.store.getState().cache.firstCursor;

  private mark(commands: Command[], status: Command['status']): void {
    this.store.dispatch(commandsProgressed({ keys: keysOf(commands), status }));
  }

  private accept(answers: Map<Command, unknown>): void {
    this.serverErrors = 0;
    this.mark([...answers.keys()], 'accepted');
    answers.forEach((answer, command) =>
      this.events.onAccepted(command, answer),
    );
    this.cancelSweep ??= this.clock.after(sweepDelayMs, () => this.sweep());
  }

  private pauseAfter(command: Command, error: unknown): number {
    this.events.onFailed(command, problemOf(error));
    if (!(error instanceof ApiError) || error.status === 401) {
      return retryGapMs;
    }
    const isHeldUp = error.status === 429 || error.status > 500;
    this.store.dispatch(holdUpChanged(isHeldUp ? error.message : null));
    if (isHeldUp) {
      return error.retryAfterMs ?? retryGapMs;
    }
    if (error.status === 500 && ++this.serverErrors < maxServerErrors) {
      return 250 * 2 ** this.serverErrors;
    }
    this.serverErrors = 0;
    this.events.onRefused(command, error.problem);
    return 0;
  }
}
