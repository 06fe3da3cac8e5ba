import {
  ApiError,
  writeHeaders,
  type Problem,
  type RequestOf,
  type RouteName,
} from '@deskhand/core';
import { sendable } from '../../redux/commands/order';
import {
  commandProgressed,
  commandsRemoved,
  type Command,
} from '../../redux/slice/outboxSlice';
import type { DeskStore } from '../../redux/store';
import { Alarm } from './alarm';
import type { Reader } from './reader';

export type Clock = { now(): number };

export type SenderEvents = {
  /** Whether the command is on the device yet. None is sent before that. */
  isStored(command: Command): boolean;
  onAccepted(command: Command, answer: unknown): void;
  onRefused(command: Command, problem: Problem): void;
  /** Nothing more can go out for now. */
  onStalled(): void;
};

const retryGapMs = 2_000;
const maxServerErrors = 5;
const sweepDelayMs = 500;

/** Sends the outbox in order, one command at a time, for as long as it takes. */
export class Sender {
  private stopped = false;
  private serverErrors = 0;
  private sweep: ReturnType<typeof setTimeout> | undefined;
  private readonly alarm = new Alarm();

  constructor(
    private readonly reader: Reader,
    private readonly store: DeskStore,
    private readonly clock: Clock,
    private readonly events: SenderEvents,
  ) {}

  async run(): Promise<void> {
    while (!this.stopped) {
      const [command] = sendable(this.store.getState().outbox.commands);
      const pauseMs =
        command && this.events.isStored(command)
          ? await this.send(command)
          : undefined;
      if (pauseMs !== 0) {
        this.events.onStalled();
        await this.alarm.wait(pauseMs);
      }
    }
  }

  wake(): void {
    this.alarm.ring();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.sweep);
    this.alarm.ring();
  }

  /** Resolves with how long to pause before the next try. */
  private async send(command: Command): Promise<number> {
    const { key, route, request, madeAt, source } = command;
    // Known to be offline, a command stays untried, so Undo can still take it back.
    if (!this.store.getState().connection.online) {
      return retryGapMs;
    }
    this.store.dispatch(commandProgressed({ key, status: 'tried' }));
    try {
      const answer = await this.reader.call(
        route,
        request as RequestOf<RouteName>,
        {
          headers: {
            [writeHeaders.key]: key,
            [writeHeaders.ageMs]: String(
              Math.max(this.clock.now() - madeAt, 0),
            ),
            [writeHeaders.source]: source,
          },
        },
      );
      this.store.dispatch(commandProgressed({ key, status: 'accepted' }));
      this.events.onAccepted(command, answer);
      this.sweep ??= setTimeout(() => this.removeAccepted(), sweepDelayMs);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) {
        return retryGapMs;
      }
      if (error.status === 429 || error.status > 500) {
        return error.retryAfterMs ?? retryGapMs;
      }
      if (error.status === 500 && ++this.serverErrors < maxServerErrors) {
        return 250 * 2 ** this.serverErrors;
      }
      this.events.onRefused(command, error.problem);
    }
    this.serverErrors = 0;
    return 0;
  }

  /** A command leaves the device only once its result is stored there. */
  private removeAccepted(): void {
    this.sweep = undefined;
    const accepted = this.store
      .getState()
      .outbox.commands.filter(({ status }) => status === 'accepted');
    this.store.saveCache().then(
      () =>
        this.store.dispatch(commandsRemoved(accepted.map(({ key }) => key))),
      // They stay for the next sweep.
      () => undefined,
    );
  }
}
