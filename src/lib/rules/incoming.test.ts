import { readIncoming } from "./incoming";

test.each([
  ["dailydo://?capture=tea%20%26%20jam%3F", { capture: "tea & jam?" }],
  ["dailydo:///?from=notes&capture=%E4%B9%B0%E8%8F%9C%0AC%2B%2B", { capture: "买菜\nC++" }],
  ["DailyDo://?capture=100%2525", { capture: "100%25" }],
  ["dailydo://?capture=50% off? #1", { capture: "50% off? #1" }],
  ["dailydo://?capture=", { capture: "" }],
  ["dailydo://pick", { route: "/pick" }],
  ["dailydo://keepers/edit?id=a%2Fb", { route: "/keepers/edit?id=a%2Fb" }],
  ["dailydo:////example.com", { route: "/example.com" }],
  ["dailydo://expo-sharing", {}],
  ["dailydo://expo-development-client/?url=http%3A%2F%2Flocalhost", {}],
  ["content://notes/1?capture=no", {}],
])("%s asks for %j", (url, asked) => {
  expect(readIncoming({ url })).toEqual(asked);
});

test("shared text is kept as it is, beside a link's words and ahead of its screen", () => {
  const sharedText = "50%25 & more";
  expect(readIncoming({ sharedText, url: "dailydo://pick" })).toEqual({ capture: sharedText });
  expect(readIncoming({ sharedText, url: "dailydo://?capture=tea" })).toEqual({
    capture: `tea\n${sharedText}`,
  });
  expect(readIncoming({})).toEqual({});
});
