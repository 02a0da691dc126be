export function useKeyCommands(): void {}

/** Runs `handler` on the key command `name` while the calling screen is focused. */
export function useKeyCommand(
  _name: 'focusSearch' | 'toggleWatchlist',
  _handler: () => void,
): void {}
