import { buildLogLines } from "@/test/adapterLogBuilders";
import { formatClipboardText, streamLogText } from "./logText";

const countLogLines = (text) => text.match(/^2027-/gm).length;

it("exports each line with its local time and direction", () => {
	const text = [...streamLogText(buildLogLines(2))].join("");

	expect(text).toContain("2027-01-08 09:38:00.000 > 010C\n2027-01-08 09:38:00.040 < 7E804410C0C80\n");
});

it("streams a long log in chunks that hold every line", () => {
	const [, ...chunks] = streamLogText(buildLogLines(1201));

	expect(chunks.map(countLogLines)).toEqual([500, 500, 201]);
});

it("copies the whole of a short log", () => {
	const lines = buildLogLines(10);

	expect(formatClipboardText(lines)).toBe([...streamLogText(lines)].join(""));
});

it("copies the end of a long log and says so", () => {
	const text = formatClipboardText(buildLogLines(2500));

	expect(text).toContain("The latest 2,000 of 2,500 lines");
	expect(text).toContain("\n\n2027-01-08 09:38:20.000 > 010C");
});
