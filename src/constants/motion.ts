export const MOTION = {
  pressScale: 0.97,
  pressOpacity: 0.8,
  sheetDurationMs: 260,
  fillDurationMs: 650,
  snackbarDurationMs: 3_000,
  longSnackbarDurationMs: 6_000,
} as const;
