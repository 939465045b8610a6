export type ChosenFile = { size: number; read(): Promise<Uint8Array> };

export type Files = {
  /** Hands a JSON file to the user: the share sheet on a phone, a download in a browser. */
  save(name: string, text: string): Promise<void>;
  choose(): Promise<ChosenFile | null>;
  /** Removes the copies that saving and choosing left in the app's cache. */
  clearCopies(): Promise<void>;
};
