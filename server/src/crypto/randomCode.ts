import { randomBytes, randomInt } from 'node:crypto';

// Without the characters that are mistaken for each other when read aloud or retyped.
const alphabet = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';

export function randomCode(length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)],
  ).join('');
}

export function newFeedToken(): string {
  return randomBytes(18).toString('base64url');
}
