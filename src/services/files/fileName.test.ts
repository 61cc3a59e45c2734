import { createSafeFileName } from "./fileName";

it.each([
	["Daily scan 2026-03-14", "Daily-scan-2026-03-14.txt"],
	["../a", "a.txt"],
	["=1+1", "1-1.txt"],
	["Škoda 🚗", "Škoda.txt"],
	["S\u030Ckoda", "Škoda.txt"],
	["Mini ❤️", "Mini.txt"],
	["プリウス", "プリウス.txt"],
	['a\\b:c*?"<>|\u0000%2F#d', "a-b-c-2F-d.txt"],
	[".hidden", "hidden.txt"],
	["🚗", "Telltale.txt"],
	["", "Telltale.txt"],
])("converts %j to %s", (baseName, expected) => {
	expect(createSafeFileName(baseName, "txt")).toBe(expected);
});

it("keeps a long name within 255 bytes", () => {
	const fileName = createSafeFileName("車".repeat(500), "json");

	expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
