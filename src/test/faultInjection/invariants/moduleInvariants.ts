import { formatHexBytes } from "../../../../dev/simulator/bytes";
import { encodeTroubleCode } from "../../../../dev/simulator/vehicle/responses";

const SAE_CODE_LENGTH = 5;
/** A UDS record with status 10 is a test that has not run, not a fault. */
const UNTESTED_RECORD = /^.{6}10$/;

/** Encodes a decoded code with the simulator's encoder, for comparison with the scenario's bytes. */
function encodeCodeRecord({ code, failureType, statusByte }) {
	const codeHex = code.length === SAE_CODE_LENGTH ? formatHexBytes(encodeTroubleCode(code)) : code;
	return codeHex + formatHexBytes([failureType, statusByte].filter((byte) => byte !== null));
}

function listFaultRecords(car, requestId) {
	const { codeRecords } = car.modules.find(({ requestHeader }) => requestHeader === requestId);
	return codeRecords.map((record) => record.replaceAll(" ", "")).filter((record) => !UNTESTED_RECORD.test(record));
}

function listActualAddresses(car) {
	return car.modules.map(({ requestHeader, responseHeader }) => `${requestHeader}/${responseHeader}`).sort();
}

function listReportedAddresses({ reading }) {
	return reading.modules.map(({ requestId, responseId }) => `${requestId}/${responseId}`).sort();
}

export function assertNoInventedModule({ savedRecords, car }) {
	for (const scan of savedRecords.moduleScans) {
		expect(listActualAddresses(car)).toEqual(expect.arrayContaining(listReportedAddresses(scan)));
	}
}

export function assertModuleCodesAreExact({ savedRecords, car }) {
	for (const { requestId, outcome, codes } of savedRecords.moduleScans.flatMap(({ reading }) => reading.modules)) {
		const expectedRecords = outcome === "read" ? listFaultRecords(car, requestId) : [];
		expect(codes.map(encodeCodeRecord)).toEqual(expectedRecords);
	}
}

/** The next scan skips the addresses that were searched, so a fault must not mark a module's address as empty. */
export function assertNextModuleScanFindsEveryModule({ nextModuleScan, car }) {
	if (nextModuleScan === null) return;

	expect(nextModuleScan).toMatchObject({ phase: "finished", scan: { status: "complete" } });
	expect(listReportedAddresses(nextModuleScan.scan)).toEqual(listActualAddresses(car));
}
