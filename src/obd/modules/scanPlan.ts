import type { KnownModules } from "@/domain/modules/knownModules";
import type { BusSearch, ModuleIdentity, ModuleScanMode } from "@/domain/modules/moduleScan";
import { normalizeMake } from "@/domain/vehicle/makes";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { GM_MAKES, listMakesByVinPattern, OPEL_MAKES, PSA_MAKES } from "@/domain/vehicle/vinMake";
import { isPermittedRequestId } from "../elm327/allowlist";
import { FAMILY_BY_PROTOCOL } from "../frames/protocolFamily";
import { EXTENDED_REQUEST_IDS, findEngineRequestId, getDefaultResponseId, STANDARD_REQUEST_IDS } from "./canIds";
import { getMakeTable, MAKE_TABLES, type MakeTable, type TableAddress } from "./makeTables";

/** IDs in the diagnostic range that carry normal traffic on some makes. */
const EXCLUSIONS = [
	{ makes: [...GM_MAKES, ...OPEL_MAKES], requestIdPattern: /^7[78].$/ },
	{ makes: [...PSA_MAKES, ...OPEL_MAKES], requestIdPattern: /^(768|772|788|796)$/ },
	{ makes: ["Alfa Romeo", "Maserati", "Jeep"], requestIdPattern: /^(73E|749)$/ },
];

export interface ScanPlanOptions {
	/** The make as the user typed it. */
	savedMake: string;
	knownModules: KnownModules | null;
	mode: ModuleScanMode;
}

/** The addresses that a scan may use, in order. Every one has passed the allowlist and the makes' exclusions. */
export interface ScanPlan {
	make: string;
	table: MakeTable;
	/** The engine ECU is not listed as a module, even if it responds to another request ID. */
	engineResponseId: string | undefined;
	rememberedModules: ModuleIdentity[];
	tableAddresses: TableAddress[];
	/** "partial" lists the addresses that this scan is to search. */
	search: BusSearch;
}

/** The same address is another system on another make, so the VIN overrules a saved make that contradicts it. */
export function resolveMake(savedMake: string, vinPattern: string | null): string {
	const make = normalizeMake(savedMake);
	const vinMakes = listMakesByVinPattern(vinPattern);
	return vinMakes.includes(make) ? make : (vinMakes[0] ?? make);
}

export function buildScanPlan(profile: VehicleProfile, { savedMake, knownModules, mode }: ScanPlanOptions): ScanPlan {
	const make = resolveMake(savedMake, profile.vinPattern);
	const table = getMakeTable(make);
	const engineRequestId = findEngineRequestId(profile);
	const excludedPatterns = listExcludedPatterns(savedMake, profile.vinPattern);
	const isAllowed = (requestId: string): boolean =>
		isPermittedRequestId(requestId) &&
		requestId !== engineRequestId &&
		!excludedPatterns.some((pattern) => pattern.test(requestId));
	const known = knownModules?.make === make ? knownModules : null;
	const planSearch = (requestIds: string[]): BusSearch => ({
		state: "partial",
		remainingRequestIds: requestIds.filter(isAllowed),
	});

	function selectSearch(): BusSearch {
		if (mode === "automatic") {
			if (known?.search.state === "partial") return planSearch(known.search.remainingRequestIds);
			// After a search that found nothing, skipping it would report silence without asking the car.
			if (known && known.search.state !== "notRun" && known.modules.length > 0) return { state: "skipped" };
			if (table.isSupportedByName) return { state: "notRun" };
		}
		return planSearch(listSearchRequestIds(profile, table));
	}

	const search = selectSearch();
	return {
		make,
		table,
		engineResponseId: engineRequestId && getDefaultResponseId(engineRequestId),
		rememberedModules: known?.modules.filter(({ requestId }) => isAllowed(requestId)) ?? [],
		tableAddresses: search.state === "skipped" ? [] : table.addresses.filter(({ requestId }) => isAllowed(requestId)),
		search,
	};
}

function listExcludedPatterns(savedMake: string, vinPattern: string | null): RegExp[] {
	const possibleMakes = [normalizeMake(savedMake), ...listMakesByVinPattern(vinPattern)];
	// `normalizeMake` keeps the typed case of a make that the vehicle form does not suggest.
	const isPossible = (make: string): boolean =>
		possibleMakes.some((other) => other.toLowerCase() === make.toLowerCase());
	return EXCLUSIONS.filter(({ makes }) => makes.some(isPossible)).map(({ requestIdPattern }) => requestIdPattern);
}

/**
 * Lists the addresses of all tables, then the rest of the ID width that the car's OBD uses. Of the other width it
 * lists only the make's own addresses or, for a make that has none, those of every table.
 */
function listSearchRequestIds({ protocol }: VehicleProfile, table: MakeTable): string[] {
	const sameWidthIds = FAMILY_BY_PROTOCOL[protocol] === "can29" ? EXTENDED_REQUEST_IDS : STANDARD_REQUEST_IDS;
	const likelySameWidthIds = listRequestIds(MAKE_TABLES).filter((requestId) => sameWidthIds.includes(requestId));
	const anyWidthIds = listRequestIds(table.addresses.length > 0 ? [table] : MAKE_TABLES);
	return [...new Set([...likelySameWidthIds, ...anyWidthIds, ...sameWidthIds])];
}

function listRequestIds(tables: MakeTable[]): string[] {
	return tables.flatMap(({ addresses }) => addresses.map(({ requestId }) => requestId));
}
