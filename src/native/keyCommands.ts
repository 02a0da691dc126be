import {TextInput} from 'react-native';
import {addListener, constants} from 'react-native-key-command';
import type {KeyCommands} from '../services/keyCommands';

export const phoneKeyCommands: KeyCommands = {
  // On Android, keyModifierCommand is Ctrl.
  addListener: ({key, hasModifier}, listener) =>
    addListener(
      {input: key, modifierFlags: hasModifier ? constants.keyModifierCommand : 0},
      listener,
    ),
  isTextInputFocused: () => Boolean(TextInput.State.currentlyFocusedInput()),
};
