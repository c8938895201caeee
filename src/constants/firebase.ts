export const FUNCTIONS_REGION = 'europe-west1';

/** The Firebase CLI's default ports. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;
