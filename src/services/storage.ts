import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The user's own state. Every value carries a version and is migrated on upgrade. */
export const stateStorage = createAsyncStorage('foyer-state');

/** Copies of server replies, which can be discarded at any time. */
export const cacheStorage = createAsyncStorage('foyer-cache');
