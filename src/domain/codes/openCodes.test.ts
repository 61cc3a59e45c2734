import { buildCodeScan, buildFreezeFrame, buildReading } from "@/test/builders";
import { mergeOpenCodes } from "./openCodes";

const buildScan = (status, readingOptions) => buildCodeScan({ status, reading: buildReading(readingOptions) });

describe("mergeOpenCodes", () => {
	it("returns null for a vehicle without scans", () => {
		expect(mergeOpenCodes([])).toBeNull();
	});

	it("closes a code that a later complete scan does not find", () => {
		const scans = [buildScan("complete", {}), buildScan("complete", { stored: ["P0301"] })];

		expect(mergeOpenCodes(scans).reading.stored.codes).toEqual([]);
	});

	it("adds the codes of a later failed scan to those of the latest complete scan", () => {
		const scans = [buildScan("failed", { stored: ["P0171"] }), buildScan("complete", { stored: ["P0301"] })];

		expect(mergeOpenCodes(scans).reading.stored.codes).toEqual(["P0171", "P0301"]);
	});

	it("keeps a code open when the later scan's list is incomplete", () => {
		const scans = [
			buildScan("complete", { states: { stored: "incomplete" } }),
			buildScan("complete", { stored: ["P0301"] }),
		];

		expect(mergeOpenCodes(scans).reading.stored).toEqual({ state: "incomplete", codes: ["P0301"] });
	});

	it("prefers an earlier whole freeze frame to one that a failed scan read in part", () => {
		const wholeFrame = buildFreezeFrame("P0301", 85);
		const scans = [
			buildScan("failed", { frames: [{ code: "P0301", values: [] }] }),
			buildScan("complete", { frames: [wholeFrame] }),
		];

		expect(mergeOpenCodes(scans).reading.freezeFrames.frames[0]).toEqual(wholeFrame);
	});
});
