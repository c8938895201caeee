import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { z } from 'zod';
import { createFirebaseClient, type FirebaseClient } from '../api/firebaseClient';

// The React Native build of the SDK exports this function, but the default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

const settingSchema = z.string('set its EXPO_PUBLIC_FIREBASE_ variable in .env').min(1);

const firebaseOptionsSchema = z.object({
  apiKey: settingSchema,
  projectId: settingSchema,
  appId: settingSchema,
  authDomain: settingSchema,
});

/** Connects to the project or emulator host named in `.env`. The bundler inlines the values. */
export function createPhoneFirebaseClient(): FirebaseClient {
  return createFirebaseClient({
    options: firebaseOptionsSchema.parse({
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    }),
    persistence: getReactNativePersistence(AsyncStorage),
    emulatorHost: process.env.EXPO_PUBLIC_EMULATOR_HOST,
  });
}
