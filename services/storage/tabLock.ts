/** Resolves once this copy of the app alone may use the data, after calling back if it has to wait. */
export type ClaimData = (onWait: () => void) => Promise<void>;

const LOCK_NAME = "mahir-data";

/** Two tabs would overwrite each other, so the first holds a Web Lock until it is closed. */
export function createTabLock(): ClaimData {
  let claim: Promise<void> | undefined;
  return (onWait) =>
    (claim ??= new Promise((resolve) => {
      // Browsers offer locks on https and localhost only.
      if (!navigator.locks) return resolve();
      const holdForGood = () => new Promise<never>(() => resolve());
      navigator.locks
        .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
          if (lock) return holdForGood();
          onWait();
          return navigator.locks.request(LOCK_NAME, holdForGood);
        })
        // A browser that refuses the lock refuses storage too, and the first read reports that.
        .catch(() => resolve());
    }));
}
