export interface KeyBinding {
  key: string;
  /** The modifier is ⌘ on Apple keyboards and Ctrl on others. */
  hasModifier: boolean;
}

export const KEY_BINDINGS = {
  focusSearch: {key: 'f', hasModifier: true},
  openHome: {key: '1', hasModifier: true},
  openSearch: {key: '2', hasModifier: true},
  openComingSoon: {key: '3', hasModifier: true},
  openLibrary: {key: '4', hasModifier: true},
  openProfile: {key: '5', hasModifier: true},
  toggleWatchlist: {key: 'w', hasModifier: false},
} satisfies Record<string, KeyBinding>;

export type KeyCommandName = keyof typeof KEY_BINDINGS;

/** The hardware keyboard. */
export interface KeyCommands {
  /** Returns a function that removes the listener. */
  addListener(binding: KeyBinding, listener: () => void): () => void;
  isTextInputFocused(): boolean;
}
