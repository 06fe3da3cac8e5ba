/** Phones report no key presses outside an input, so only the browser has this shortcut. */
export function useUndoShortcut(_onUndo: (() => void) | undefined): void {}
