declare module 'react-native-key-command' {
  export const constants: {keyModifierCommand: number};
  export function addListener(
    command: {input: string; modifierFlags: number},
    listener: () => void,
  ): () => void;
}
