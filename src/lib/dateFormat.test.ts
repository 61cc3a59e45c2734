import { formatRelativeDay } from "./dateFormat";

const NOW = new Date(2027, 0, 8, 0, 30);

it.each([
	["Today", new Date(2027, 0, 8, 0, 5)],
	["Yesterday", new Date(2027, 0, 7, 23, 55)],
	["4 Jan", new Date(2027, 0, 4)],
	["12 Dec 2026", new Date(2026, 11, 12)],
])("formats a local day as %s", (expectedText, date) => {
	expect(formatRelativeDay(date.toISOString(), NOW)).toBe(expectedText);
});
