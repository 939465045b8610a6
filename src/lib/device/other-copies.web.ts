import type { OtherCopies } from "./other-copies";

const NAME = "daily-do";
/** After a reload, the old page lets go of the lock within this time. */
const PATIENCE_MS = 500;

const channel = new BroadcastChannel(NAME);

/** One tab holds a Web Lock for its whole life, so a second waits and never overwrites the first. */
export const otherCopies: OtherCopies = {
  waitForTurn: (onWaiting, onHandedText) =>
    new Promise((resolve, reject) => {
      function holdForever() {
        clearTimeout(timer);
        channel.onmessage = ({ data: { id, text } }) => {
          onHandedText(text);
          channel.postMessage({ received: id });
        };
        resolve();
        return new Promise(() => {});
      }
      navigator.locks.request(NAME, holdForever).catch(reject);
      const timer = setTimeout(onWaiting, PATIENCE_MS);
    }),

  handOver: (text) =>
    new Promise((resolve) => {
      const id = crypto.randomUUID();
      channel.onmessage = ({ data }) => data.received === id && resolve();
      channel.postMessage({ id, text });
    }),
};
