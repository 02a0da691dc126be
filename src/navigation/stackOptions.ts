import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {getPlatform} from '../services/platform';
import {colors} from '../styles/theme';

export function getStackOptions(
  options?: NativeStackNavigationOptions,
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: {backgroundColor: colors.background},
    ...options,
    ...getPlatform().stackOptions,
  };
}
