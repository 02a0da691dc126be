import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {openSearch, openTab} from '../navigation/rootNavigation';
import {KEY_BINDINGS, type KeyCommandName} from '../services/keyCommands';
import {getPlatform} from '../services/platform';

type ScreenCommandName = 'focusSearch' | 'toggleWatchlist';

const focusedScreenHandlers = new Map<ScreenCommandName, () => void>();
/** A command that runs as soon as the screen that it opened is focused. */
let pendingCommand: ScreenCommandName | undefined;

function focusSearch(): void {
  const handler = focusedScreenHandlers.get('focusSearch');
  if (handler) {
    handler();
  } else {
    pendingCommand = 'focusSearch';
    openSearch();
  }
}

const COMMAND_ACTIONS: Record<KeyCommandName, () => void> = {
  focusSearch,
  openHome: () => openTab('HomeTab'),
  openSearch: () => openTab('SearchTab'),
  openComingSoon: () => openTab('ComingSoonTab'),
  openLibrary: () => openTab('LibraryTab'),
  openProfile: () => openTab('ProfileTab'),
  toggleWatchlist: () => focusedScreenHandlers.get('toggleWatchlist')?.(),
};

/** Listens for every binding in KEY_BINDINGS. Call it once. */
export function useKeyCommands(): void {
  useEffect(() => {
    const {keyCommands} = getPlatform();
    if (!keyCommands) {
      return;
    }
    const removers = (Object.keys(KEY_BINDINGS) as KeyCommandName[]).map(name => {
      const binding = KEY_BINDINGS[name];
      return keyCommands.addListener(binding, () => {
        if (binding.hasModifier || !keyCommands.isTextInputFocused()) {
          COMMAND_ACTIONS[name]();
        }
      });
    });
    return () => removers.forEach(removeListener => removeListener());
  }, []);
}

/** Runs `handler` on the key command `name` while the calling screen is focused. */
export function useKeyCommand(name: ScreenCommandName, handler: () => void): void {
  const isFocused = useIsFocused();
  const runHandler = useEffectEvent(handler);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const screenHandler = (): void => runHandler();
    focusedScreenHandlers.set(name, screenHandler);
    if (pendingCommand === name) {
      pendingCommand = undefined;
      screenHandler();
    }
    return () => {
      if (focusedScreenHandlers.get(name) === screenHandler) {
        focusedScreenHandlers.delete(name);
      }
    };
  }, [name, isFocused]);
}
