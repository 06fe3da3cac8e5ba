import { useEffect } from 'react';

/** Calls `onUndo` on Ctrl+Z or Cmd+Z, unless a text input has focus and needs the shortcut itself. */
export function useUndoShortcut(onUndo: (() => void) | undefined): void {
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isShortcut =
        event.key === 'z' &&
        (event.ctrlKey || event.metaKey) &&
        !event.shiftKey;
      const isTyping = document.activeElement?.matches('input, textarea');
      if (onUndo && isShortcut && !isTyping) {
        event.preventDefault();
        onUndo();
      }
    };
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onUndo]);
}
