import type { Rows } from '../../db/tables';

// A cause changes whenever its card or job moves on, even if it later comes back.

export function stageCause(card: Rows['applications']): string {
  return card.moveId ?? card.id;
}

export function statusCause({ id, status, stamps }: Rows['jobs']): string {
  return `${id} ${status} ${stamps.status?.at}`;
}
