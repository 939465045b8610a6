export type Ad = { height: number };

/** The app has no ad network. One would plug in here and draw inside `AdSlot`. */
export type AdSource = {
  /** Rejects, or gives null, when there is nothing to show. */
  request(): Promise<Ad | null>;
};

export const placeholderAds: AdSource = { request: async () => ({ height: 50 }) };
