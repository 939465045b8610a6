const LOCK = "daily-do";
/** After a reload, the old page lets go of the lock within this time. */
const PATIENCE_MS = 500;

/** Holds a Web Lock for the life of the page, so a second tab waits and never overwrites the first. */
export function becomeSoleWriter(onWaiting: () => void) {
  return new Promise<void>((resolve, reject) => {
    const holdForever = () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdForever).catch(reject);
    const timer = setTimeout(onWaiting, PATIENCE_MS);
  });
}
