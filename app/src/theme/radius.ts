export const radius = {
  tag: 8,
  control: 12,
  card: 16,
  dock: 20,
  sheet: 28,
  round: 999,
} as const;
