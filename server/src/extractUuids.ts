/** Every id in a text, such as stored JSON. */
export function extractUuids(text: string): string[] {
  return text.match(/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
}
