/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.navreme';
