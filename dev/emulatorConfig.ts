export const EMULATOR_HOST = '127.0.0.1';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: 'demo-navreme', apiKey: 'demo-api-key' };
