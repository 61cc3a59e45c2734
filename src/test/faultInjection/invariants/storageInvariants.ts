import { FIXED_SENSORS } from "../testCars";

const IMMUTABLE_RECORD_KEY = /^(codeScan|moduleScan|clearRecord|recording)/;
const JSON_STRING = /"(?:[^"\\]|\\.)*"/g;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const VIN_SERIAL_LENGTH = 6;

export function assertNoLostRecord({ before, after }) {
	for (const [key, text] of before.storedTextByKey) {
		expect([...after.storedTextByKey.keys()]).toContain(key);
		if (IMMUTABLE_RECORD_KEY.test(key)) expect(after.storedTextByKey.get(key)).toBe(text);
	}
}

/** Includes the partial result of a scan that failed or was cancelled. */
export function assertDisplayedScanIsSaved({ observedStates, savedRecords }) {
	const finalStates = observedStates.filter(({ phase, scan }) => scan && phase !== "reading");

	for (const { scan } of finalStates)
		expect([...savedRecords.codeScans, ...savedRecords.moduleScans]).toContainEqual(scan);
}

export function assertNoMisattributedSample({ savedRecords }) {
	const allSeries = savedRecords.recordingChunks.flatMap(({ series }) => series);
	// A car that supports none of the plan's PIDs shows the default sensors instead.
	for (const { pid, values } of allSeries.filter((series) => series.pid in FIXED_SENSORS)) {
		const wrongValues = values.filter((value) => value !== null && value !== FIXED_SENSORS[pid].value);
		expect({ pid, wrongValues }).toEqual({ pid, wrongValues: [] });
	}
}

/** The log is in storage too. A frame can end inside the serial number, so each half is searched for in hexadecimal. */
export function assertNoVinSerialIsStored({ after, car }) {
	if (car.vin === null) return;
	const serial = car.vin.slice(-VIN_SERIAL_LENGTH);
	const hexHalves = Buffer.from(serial).toString("hex").match(/.{6}/g);
	// Timestamps and random IDs can contain the same digits by chance.
	const strings = [...after.storedTextByKey].flatMap(([key, text]) => [key, ...text.match(JSON_STRING)]);
	const storedText = strings.join().replace(UUID, "").replaceAll(" ", "");

	expect([serial, ...hexHalves].filter((part) => storedText.includes(part))).toEqual([]);
}
