type KeyEvent = { key: string; preventDefault: () => void };

/** Keyboard keys for a control in a browser. A phone ignores the prop. */
export function onKeys(actions: Record<string, (() => void) | undefined>): object {
  return {
    onKeyDown(event: KeyEvent) {
      const action = actions[event.key];
      if (action) {
        event.preventDefault();
        action();
      }
    },
  };
}
