import type {Day} from '@foyer/core/dates';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Billing} from './billing';
import type {KeyCommands} from './keyCommands';
import type {Notifier} from './notifier';
import type {Widget} from './widget';

export interface GradientProps {
  colors: string[];
  locations?: number[];
  direction?: 'vertical' | 'horizontal' | 'diagonal';
  style?: StyleProp<ViewStyle>;
}

/** The image fills its parent. */
export interface ImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  onLoad(): void;
  onError(): void;
}

export interface ModalProps {
  label: string;
  isVisible: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD in date mode, HH:mm in time mode. */
  value: string;
  maximumDay?: Day;
  onChange(value: string): void;
}

export interface PickedFile {
  name: string;
  /** The value to append to a FormData: a Blob in a browser, a file reference on a phone. */
  formPart: Blob | {uri: string; name: string; type: string};
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to false when the user cancels. */
  saveFile(file: {name: string; mimeType: string; bytes: Uint8Array}): Promise<boolean>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The dependencies that an entry point supplies to the app. */
export interface Platform {
  serverUrl: string;
  tokenStore: TokenStore;
  files: Files;
  Gradient: ComponentType<GradientProps>;
  Image: ComponentType<ImageProps>;
  Modal: ComponentType<ModalProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  stackOptions?: NativeStackNavigationOptions;
  keyCommands?: KeyCommands;
  widget?: Widget;
  notifier?: Notifier;
  billing?: Billing;
  shareText(text: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  reportError(error: unknown): void;
  hideLaunchScreen?(): void;
}

let currentPlatform: Platform | undefined;

export function setPlatform(platform: Platform): void {
  currentPlatform = platform;
}

export function getPlatform(): Platform {
  if (!currentPlatform) {
    throw new Error('getPlatform was called before setPlatform');
  }
  return currentPlatform;
}
