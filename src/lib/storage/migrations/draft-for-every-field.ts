import type { Migration } from ".";

/** Version 1 kept the capture field's text alone. */
export const draftForEveryField: Migration = {
  to: 2,
  drafts: ({ text, ...rest }: { text: string }) => ({ ...rest, fields: { capture: text } }),
};
