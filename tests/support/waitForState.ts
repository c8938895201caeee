import type { AppStore, RootState } from '../../src/store/types';

/** Resolves as soon as the state of `store` satisfies `predicate`. It uses no timer. */
export function waitForState(store: AppStore, predicate: (state: RootState) => unknown) {
  return new Promise<void>(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
