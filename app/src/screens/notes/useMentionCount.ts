export function useMentionCount(): number {
  return 0;
}
