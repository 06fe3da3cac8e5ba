import {
  problemWith,
  routes,
  validate,
  type AnswerOf,
  type AnyRequest,
  type Problem,
  type RequestOf,
  type Route,
  type RouteName,
} from '@deskhand/core';
import { isServerFault } from '../../api/answers';
import { i18n } from '../../i18n';
import { ruleOf } from '../../redux/commands';
import { idsCreatedBy } from '../../redux/commands/order';
import {
  commandQueued,
  commandsProgressed,
  commandsRemoved,
  commandsRepointed,
  conflictFound,
  type Command,
} from '../../redux/slice/outboxSlice';
import type { AppStore } from '../../redux/store';
import { newId } from '../newId';
import type { Clock } from './clock';
import type { Reader } from './reader';
import { Sender } from './sender';

type Stored =
  { status: 'queued'; key: string } | { status: 'refused'; problem: Problem };
export type Outcome<Name extends RouteName> =
  Stored | { status: 'accepted'; answer: AnswerOf<Name> };

type SubmitOptions = {
  /** The key of the refused command that this one corrects. */
  replaces?: string;
  /** Whether the form is still there to show a refusal. If not, the command is kept to be fixed later. */
  isWatched?(): boolean;
};

export type ProblemListener = (command: Command, problem: Problem) => void;

type Waiter = {
  resolve(outcome: Outcome<RouteName>): void;
  takeBack(): void;
  isWatched(): boolean;
};

/** Where everything the user does goes first: onto the device, then to the server. */
export class Outbox {
  readonly sender: Sender;
  private readonly slideListeners = new Set<ProblemListener>();
  private readonly storing = new Set<string>();
  private readonly waiters = new Map<string, Waiter>();

  constructor(
    reader: Reader,
    private readonly store: AppStore,
    private readonly clock: Clock,
    onFailed: ProblemListener,
  ) {
    this.sender = new Sender(reader, store, clock, {
      isStored: ({ key }) => !this.storing.has(key),
      onAccepted: (command, answer) => this.accepted(command, answer),
      onFailed,
      onRefused: (command, problem) => this.refused(command, problem),
      onStalled: () =>
        [...this.waiters.keys()].forEach(key =>
          this.answer(key, { status: 'queued', key }),
        ),
    });
    this.sender.run();
  }

  /** Shows the change at once, and resolves when it is on the device. */
  queue<Name extends RouteName>(
    route: Name,
    request: RequestOf<Name>,
    replaces?: string,
  ): Promise<Stored> {
    return this.add(route, request as AnyRequest, replaces, key => ({
      status: 'queued',
      key,
    }));
  }

  /** As `queue`, but while the server is answering it waits for the verdict, so a form can show it. */
  submit<Name extends RouteName>(
    route: Name,
    request: RequestOf<Name>,
    { replaces, isWatched = () => true }: SubmitOptions = {},
  ): Promise<Outcome<Name>> {
    return this.add(
      route,
      request as AnyRequest,
      replaces,
      (key, takeBack) =>
        new Promise(resolve =>
          this.waiters.set(key, { resolve, takeBack, isWatched }),
        ),
    ) as Promise<Outcome<Name>>;
  }

  /** Takes back a command that the server cannot have applied, and says whether it could. */
  withdraw(key: string): boolean {
    const status = this.find(key)?.status;
    if (status !== 'queued' && status !== 'refused') {
      return false;
    }
    this.store.dispatch(commandsRemoved([key]));
    this.store.saveOutbox().catch(() => undefined);
    this.sender.wake();
    return true;
  }

  /** Sends a refused command again, unchanged. */
  retry(key: string): void {
    this.store.dispatch(commandsProgressed({ keys: [key], status: 'tried' }));
    this.sender.wake();
  }

  /** Drops a create in favour of the record that already exists, which gets the commands that waited for it. */
  redirect(command: Command, existingId: string): void {
    const [from = existingId] = idsCreatedBy(command);
    // Whoever deleted their own new record did not mean a teammate's.
    const deletes = this.store
      .getState()
      .outbox.commands.filter(
        ({ route, request }) =>
          routes[route].method === 'DELETE' && request.params?.id === from,
      );
    this.store.dispatch(commandsRepointed({ from, to: existingId }));
    this.store.dispatch(
      commandsRemoved([command, ...deletes].map(({ key }) => key)),
    );
    this.sender.wake();
  }

  /** Reports each one-tap change that slides back, until the returned function is called. */
  onSlidBack(listener: ProblemListener): () => void {
    this.slideListeners.add(listener);
    return () => this.slideListeners.delete(listener);
  }

  private find(key: string | undefined): Command | undefined {
    return this.store
      .getState()
      .outbox.commands.find(command => command.key === key);
  }

  private async add<Result>(
    route: RouteName,
    request: AnyRequest,
    replaces: string | undefined,
    whenStored: (key: string, takeBack: () => void) => Result,
  ): Promise<Awaited<Result> | Stored> {
    const { body: schema }: Route = routes[route];
    const checked =
      typeof schema === 'object'
        ? validate(schema, request.body ?? {})
        : undefined;
    if (checked && !checked.ok) {
      return { status: 'refused', problem: problemWith(checked.fields) };
    }
    const key = newId();
    const replaced = this.find(replaces);
    const takeBack = (): void =>
      void this.store.dispatch(
        replaced
          ? commandQueued({ command: replaced, replaces: key })
          : commandsRemoved([key]),
      );
    const command: Command = {
      key,
      route,
      // As it will be after a restart: without undefined fields, and sharing nothing with the form.
      request: JSON.parse(JSON.stringify(request)),
      madeAt: this.clock.now(),
      source: this.store.getState().outbox.source,
      firstCursor: this.store.getState().cache.firstCursor,
      status: 'queued',
    };

    this.storing.add(key);
    this.store.dispatch(commandQueued({ command, replaces }));
    const stored = await this.store.saveOutbox().then(
      () => true,
      () => false,
    );
    this.storing.delete(key);
    this.sender.wake();
    if (!stored) {
      takeBack();
      return {
        status: 'refused',
        problem: { code: 'not_stored', message: i18n.t('sync.notStored') },
      };
    }
    return await whenStored(key, takeBack);
  }

  private answer(key: string, outcome: Outcome<RouteName>): void {
    this.waiters.get(key)?.resolve(outcome);
    this.waiters.delete(key);
  }

  private accepted(command: Command, answer: unknown): void {
    const { overwritten = [] } = answer as { overwritten?: string[] };
    if (overwritten.length > 0) {
      this.store.dispatch(conflictFound({ ...command, fields: overwritten }));
    }
    this.answer(command.key, {
      status: 'accepted',
      answer: answer as AnswerOf<RouteName>,
    });
  }

  private refused(command: Command, problem: Problem): void {
    const { key } = command;
    const waiter = this.waiters.get(key);
    if (problem.code === 'duplicate_application' && problem.existingId) {
      this.redirect(command, problem.existingId);
    } else if (waiter?.isWatched()) {
      waiter.takeBack();
    } else {
      const slidesBack = ruleOf(command)?.whenRefused;
      // A fault of the server's is no verdict on the change, so even a move is kept to be tried again.
      this.store.dispatch(
        slidesBack && !isServerFault(problem)
          ? commandsRemoved([key])
          : commandsProgressed({ keys: [key], status: 'refused', problem }),
      );
      if (slidesBack) {
        this.slideListeners.forEach(listener => listener(command, problem));
      }
    }
    this.answer(key, { status: 'refused', problem });
  }
}
