import { loadCatalog } from "@/domain/catalog/catalog";
import { buildCodeScan, buildFreezeFrame, buildMonitorStatus, buildReading } from "@/test/builders";
import { diagnoseScan } from "./diagnosis";

const FIX_NOW_CODE = "P0217";
const FIX_SOON_CODE = "P0171";
const MONITOR_CODE = "P0420";
const UNRATED_CODE = "P1FF0";
const LIGHT_ON = { monitorStatus: buildMonitorStatus({ milOn: true }) };

const catalog = loadCatalog();

function diagnoseReading(readingOptions, status = "complete") {
	return diagnoseScan(buildCodeScan({ status, reading: buildReading(readingOptions) }), catalog, {});
}

describe("the headline", () => {
	it.each([
		["noCodes", []],
		["monitor", [MONITOR_CODE]],
		["fixSoon", [MONITOR_CODE, FIX_SOON_CODE]],
		["notKnown", [FIX_SOON_CODE, UNRATED_CODE]],
		["fixNow", [UNRATED_CODE, FIX_NOW_CODE]],
	])("is %s for the stored codes %j", (expectedKind, stored) => {
		expect(diagnoseReading({ stored }).headline.kind).toBe(expectedKind);
	});

	it.each(["failed", "cancelled"])("is not known for a %s scan that found nothing", (status) => {
		expect(diagnoseReading({}, status).headline).toEqual({ kind: "notKnown", reason: "incompleteScan" });
	});

	it.each(["emissionsStatus", "stored", "pending", "permanent"])("is not known when %s is incomplete", (step) => {
		const { headline } = diagnoseReading({ states: { [step]: "incomplete" } });

		expect(headline).toEqual({ kind: "notKnown", reason: "incompleteScan" });
	});

	it("is fixNow even when the scan that found the code failed", () => {
		expect(diagnoseReading({ stored: [FIX_NOW_CODE] }, "failed").headline.kind).toBe("fixNow");
	});

	it("is noCodes for a car that keeps no permanent codes", () => {
		expect(diagnoseReading({ states: { permanent: "unsupported" } }).headline.kind).toBe("noCodes");
	});

	it("is not known when the light is on and no stored code explains it", () => {
		const { headline } = diagnoseReading({ pending: [MONITOR_CODE], emissionsStatus: LIGHT_ON });

		expect(headline).toEqual({ kind: "notKnown", reason: "lightOnWithoutCode" });
	});

	it("is not set by a code that is only permanent", () => {
		expect(diagnoseReading({ permanent: [FIX_NOW_CODE] }).headline.kind).toBe("noCodesYet");
	});

	it("is only provisional while a monitor has not run since the clear", () => {
		const monitorStatus = buildMonitorStatus({ monitors: { catalyst: "incomplete" } });

		expect(diagnoseReading({ emissionsStatus: { monitorStatus } }).headline.kind).toBe("noCodesYet");
	});

	it("is not known for a misfire whose freeze frame failed to read", () => {
		const { headline } = diagnoseReading({ stored: ["P0301"], states: { freezeFrames: "incomplete" } });

		expect(headline).toEqual({ kind: "notKnown", reason: "misfireLoadUnread" });
	});
});

describe("the rated codes", () => {
	it("list a code once with every kind in which it was reported", () => {
		const { codes } = diagnoseReading({ stored: ["P0301"], permanent: ["P0301"] });

		expect(codes).toMatchObject([{ code: "P0301", kinds: ["stored", "permanent"] }]);
	});

	it("apply a freeze frame only to the code that it names", () => {
		const { codes } = diagnoseReading({ stored: ["P0302", "P0301"], frames: [buildFreezeFrame("P0301", 85)] });

		expect(codes).toMatchObject([
			{ code: "P0301", urgency: "fixNow" },
			{ code: "P0302", urgency: "fixSoon" },
		]);
	});
});
