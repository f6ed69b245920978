import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Persistence, getReactNativePersistence } from 'firebase/auth';

/** Keeps the signed-in user across launches. */
export function createPhonePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
