import type {KeyBinding, KeyCommands} from '../../src/services/keyCommands';

function matchesBinding(event: KeyboardEvent, {key, hasModifier}: KeyBinding): boolean {
  return (
    // Autofill dispatches keydown events without a key.
    event.key?.toLowerCase() === key &&
    (event.metaKey || event.ctrlKey) === hasModifier &&
    !event.altKey
  );
}

export const browserKeyCommands: KeyCommands = {
  addListener: (binding, listener) => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.repeat || !matchesBinding(event, binding)) {
        return;
      }
      if (binding.hasModifier) {
        event.preventDefault();
      }
      listener();
    };
    // react-native-web's TextInput stops propagation, so this listens in the capture phase.
    document.addEventListener('keydown', handleKeyDown, {capture: true});
    return () => document.removeEventListener('keydown', handleKeyDown, {capture: true});
  },
  isTextInputFocused: () => document.activeElement?.matches('input, textarea, select') ?? false,
};
