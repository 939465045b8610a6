export type OtherCopies = {
  /** Resolves once no other copy of the app can write its storage. */
  waitForTurn(onWaiting: () => void, onHandedText: (text: string) => void): Promise<void>;
  /** Passes text to the copy whose turn it is. Resolves once that one has it. */
  handOver(text: string): Promise<void>;
};

/** A phone runs one copy of the app. */
export const otherCopies: OtherCopies = {
  waitForTurn: async () => {},
  handOver: () => new Promise(() => {}),
};
