import { rebase } from "./rebase";

const steps = (...texts: string[]) => texts.map((text) => ({ id: text[0]!, text }));

test("a field that the user left alone follows the record, and one that they changed stays", () => {
  const base = { title: "Nails", lastDoneAt: "2027-01-01", weekdays: [1] };
  expect(
    rebase(
      { base, values: { ...base, title: "Toenails", weekdays: [] } },
      { title: "Claws", lastDoneAt: "2027-01-06", weekdays: [2] },
    ),
  ).toEqual({ title: "Toenails", lastDoneAt: "2027-01-06", weekdays: [] });
});

test("rows keep the user's order, words and removals, and gain and lose what the record did", () => {
  const edit = {
    base: { steps: steps("a", "b", "c", "d", "e") },
    values: { steps: steps("e!", "c", "a", "mine", "d") },
  };
  expect(rebase(edit, { steps: steps("a?", "b", "c", "routed") })).toEqual({
    steps: steps("e!", "c", "a?", "mine", "routed"),
  });
});
