import { linksIn } from "./links";
import { plainWords } from "./plain-words";

test.each([
  ["see https://example.com/a_(b).", "https://example.com/a_(b)", "https://example.com/a_(b)"],
  ["http://example.com:8080", "http://example.com:8080", "http://example.com:8080"],
  ["(see www.example.xyz)", "www.example.xyz", "https://www.example.xyz"],
  ["bit.ly/abc", "bit.ly/abc", "https://bit.ly/abc"],
  ["¿has visto elpais.com?", "elpais.com", "https://elpais.com"],
  ["看example.com吧", "example.com", "https://example.com"],
  ["打开https://example.com/x。然后", "https://example.com/x", "https://example.com/x"],
  ["https://example.com/x这个不错", "https://example.com/x", "https://example.com/x"],
  [
    "https://example.com/wiki/北京，看看",
    "https://example.com/wiki/北京",
    "https://example.com/wiki/北京",
  ],
  [
    "https://example.com/?q=5g手机&p=2",
    "https://example.com/?q=5g手机&p=2",
    "https://example.com/?q=5g手机&p=2",
  ],
])("%s has the web link %s", (text, label, href) => {
  expect(linksIn(text)).toEqual([{ kind: "web", label, href }]);
});

test.each([
  ["ask ana@example.com.", "ana@example.com", "mailto:ana@example.com"],
  ["发给li@example.cn吧", "li@example.cn", "mailto:li@example.cn"],
  ["mailto:jo@example.com", "mailto:jo@example.com", "mailto:jo@example.com"],
])("%s has the address %s", (text, label, href) => {
  expect(linksIn(text)).toEqual([{ kind: "mail", label, href }]);
});

test.each([
  ["(415) 555-0132", "tel:4155550132"],
  ["415.555.0132", "tel:4155550132"],
  ["415‑555‑0132", "tel:4155550132"],
  ["1-800-555-0199", "tel:18005550199"],
  ["+1 415-555-0132", "tel:+14155550132"],
  ["+44 20 7946 0958", "tel:+442079460958"],
  ["+ 44 20 7946 0958", "tel:+442079460958"],
  ["+44 (0)20 7946 0958", "tel:+442079460958"],
  ["612 34 56 78", "tel:612345678"],
  ["(+34) 612345678", "tel:+34612345678"],
  ["13812345678", "tel:13812345678"],
  ["１３８１２３４５６７８", "tel:13812345678"],
  ["010-12345678", "tel:01012345678"],
])("%s dials %s", (label, href) => {
  for (const text of [label, `call ${label} 3pm`, `打${label}问问`, `Ana (${label})`]) {
    expect(linksIn(text)).toEqual([{ kind: "phone", label, href }]);
  }
});

test.each([
  "",
  "javascript:alert(1)//example.com",
  "file:///notes.txt",
  "ftp://example.com",
  "data:text/html,example.com",
  "intent://example.com/x",
  "notes.md",
  "setup.py",
  "report.zip",
  "done.It works",
  "2027-01-07",
  "2027/01/07",
  "07.01.2027",
  "07-01-2027 10:30",
  "09.00-17.00",
  "$4155550132",
  "612 345 678 €",
  "1990-2020",
  "250-1250 words",
  "order 4155550132",
  "4111 1111 1111 1111",
])("%j has no link", (text) => {
  expect(linksIn(text)).toEqual([]);
});

test.each([
  [
    "13812345678 example.com jo@example.com https://example.com 138 1234 5678",
    ["tel:13812345678", "https://example.com", "mailto:jo@example.com"],
  ],
  ["415-555-0132 415-555-0133", ["tel:4155550132", "tel:4155550133"]],
  ["415-555-0132/415-555-0133", ["tel:4155550132", "tel:4155550133"]],
  ["example.com/a和example.org/b", ["https://example.com/a", "https://example.org/b"]],
  ["https://example.com/4155550132", ["https://example.com/4155550132"]],
])("%s gives each link once, in order", (text, hrefs) => {
  expect(linksIn(text).map((link) => link.href)).toEqual(hrefs);
});

test("a 2,000-character link comes out whole", () => {
  const href = "https://Example.com/p?".padEnd(1999, "Ab=%2f,c-d_e~f+4155550132&") + "=";
  expect(linksIn(`看${href}。好`)).toEqual([{ kind: "web", label: href, href }]);
});

test("plain words lose their links, case, accents and width", () => {
  expect(plainWords("Mañana  example.com/friday ３点")).toBe("manana ; 3点");
});
