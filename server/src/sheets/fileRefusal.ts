/** Why a file cannot be imported, in words for the person who chose it. */
export class FileRefusal extends Error {}

export function refuseOver(limit: number, count: number, what: string): void {
  if (count > limit) {
    throw new FileRefusal(
      `A file can have at most ${limit.toLocaleString('en')} ${what}. Split this one into smaller files.`,
    );
  }
}
