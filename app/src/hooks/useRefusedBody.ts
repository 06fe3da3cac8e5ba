import { useAppSelector } from './useAppSelector';

/** What was typed into the refused command that a form was opened to fix. */
export function useRefusedBody<Body>(
  key: string | undefined,
): Body | undefined {
  return useAppSelector(
    state =>
      state.outbox.commands.find(command => command.key === key)?.request
        .body as Body | undefined,
  );
}
