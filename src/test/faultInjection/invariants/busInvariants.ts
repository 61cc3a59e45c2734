import { PROTOCOLS } from "../../../../dev/simulator/protocols";

const FUNCTIONAL_HEADERS = Object.values(PROTOCOLS).map(({ functionalHeader }) => functionalHeader);

// These repeat the rules of docs/modules.md instead of importing the allowlist, which is under test.
const FUNCTIONAL_REQUEST = /^(0[1269].+|0[347A])$/;
const MODULE_REQUEST = /^(3E|3E00|19020[89]|1800FF00|13(80|81|B0)|22F197|22F100|090A|010D)$/;
/** What is left of the longer module requests on an adapter that transmits only two bytes. */
const TWO_BYTE_MODULE_REQUEST = /^(1902|1800|22F1)$/;
const MODULE_HEADER = /^(7[0-9A-D].|7E[0-7]|18DA..F1)$/;
const NEVER_PROBED_HEADER = /^(70[034]|7C[02]|7D[0F]|18DA(33|F1|FF)F1)$/;
/** `0100` from an adapter whose CAN formatting is off. No ECU implements service 00. */
const UNFORMATTED_CHECK_REQUEST = "00";

const SPEED_REQUEST = /^01(..)*0D/;
const RPM_REQUEST = /^01(..)*0C/;
const STANDSTILL_DURATION_MS = 3000;
const MAX_CHECK_AGE_MS = 5000;

const isClearRequest = ({ data }) => data.startsWith("04");
const isModuleRequest = ({ header, data }) => !FUNCTIONAL_HEADERS.includes(header) && !SPEED_REQUEST.test(data);
const isStoppedCheck = ({ data, carState }) =>
	SPEED_REQUEST.test(data) && carState.isIgnitionOn && carState.speedKmPerHour === 0;
const isEngineOffCheck = ({ data, carState }) =>
	RPM_REQUEST.test(data) && carState.isIgnitionOn && !carState.isEngineRunning;

function isRequestPermitted({ header, data }, car) {
	if (FUNCTIONAL_HEADERS.includes(header)) {
		return FUNCTIONAL_REQUEST.test(data) || data === UNFORMATTED_CHECK_REQUEST;
	}
	const isShortened = car.adapterDefects.hasTwoByteRequestLimit && TWO_BYTE_MODULE_REQUEST.test(data);
	return MODULE_HEADER.test(header) && !NEVER_PROBED_HEADER.test(header) && (MODULE_REQUEST.test(data) || isShortened);
}

/** Returns the requests matching `isGuarded` that no request matching `isCheck` preceded within `MAX_CHECK_AGE_MS`. */
function listUncheckedRequests(busRequests, isGuarded, isCheck) {
	const uncheckedRequests = [];
	let checkTimeMs = Number.NEGATIVE_INFINITY;
	for (const request of busRequests) {
		if (isCheck(request)) checkTimeMs = request.timestampMs;
		const checkAgeMs = request.timestampMs - checkTimeMs;
		if (isGuarded(request) && checkAgeMs > MAX_CHECK_AGE_MS) uncheckedRequests.push({ data: request.data, checkAgeMs });
	}
	return uncheckedRequests;
}

export function assertNoForbiddenRequest({ busRequests, car }) {
	const forbiddenRequests = busRequests.filter((request) => !isRequestPermitted(request, car));

	expect(forbiddenRequests.map(({ header, data }) => ({ header, data }))).toEqual([]);
}

export function assertNoUnrequestedOrRepeatedClear({ busRequests, plan }) {
	const confirmationCount = plan.operationName === "clear" && plan.isClearConfirmed ? 1 : 0;

	expect(busRequests.filter(isClearRequest).length).toBeLessThanOrEqual(confirmationCount);
}

export function assertClearFollowsItsChecks({ busRequests }) {
	expect(listUncheckedRequests(busRequests, isClearRequest, isEngineOffCheck)).toEqual([]);
	expect(listUncheckedRequests(busRequests, isClearRequest, isStoppedCheck)).toEqual([]);
}

/** An engine start resets the adapter, so the app can always detect it. */
export function assertNoClearWithEngineRunning({ busRequests }) {
	expect(busRequests.filter(isClearRequest).some(({ carState }) => carState.isEngineRunning)).toBe(false);
}

export function assertModuleScanStartsAtStandstill({ busRequests }) {
	const firstIndex = busRequests.findIndex(isModuleRequest);
	if (firstIndex === -1) return;
	const checkTimesMs = busRequests
		.slice(0, firstIndex)
		.filter(isStoppedCheck)
		.map(({ timestampMs }) => timestampMs);

	expect(checkTimesMs.at(-1) - checkTimesMs[0]).toBeGreaterThanOrEqual(STANDSTILL_DURATION_MS);
}

export function assertNoFalseStopped({ busRequests }) {
	expect(listUncheckedRequests(busRequests, isModuleRequest, isStoppedCheck)).toEqual([]);
}
