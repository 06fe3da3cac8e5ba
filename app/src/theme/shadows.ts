export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(11, 17, 29, 0.05)' },
  dock: { boxShadow: '0 8px 20px rgba(11, 17, 29, 0.12)' },
  toast: { boxShadow: '0 10px 20px rgba(11, 17, 29, 0.25)' },
  mainButton: { boxShadow: '0 6px 10px rgba(37, 99, 235, 0.2)' },
} as const;
