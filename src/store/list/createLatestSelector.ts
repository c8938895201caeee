import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * A `createSelector` that caches only its latest result. The default cache would retain a list for
 * every search query, day and month.
 */
export const createLatestSelector = createSelectorCreator(lruMemoize);
