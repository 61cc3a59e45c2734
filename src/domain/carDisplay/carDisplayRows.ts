import type { Catalog } from "@/domain/catalog/codeInfo";
import type { CodeScan } from "@/domain/codes/codeScan";
import { type Diagnosis, diagnoseScan, type Headline, hasAllCodes } from "@/domain/codes/diagnosis";
import { describeCodeCount, describeHeadline, getCodeTitle } from "@/domain/codes/diagnosisText";
import { mergeOpenCodes } from "@/domain/codes/openCodes";
import { countByUrgency, filterActiveCodes, isAwaitingRetest } from "@/domain/codes/ratedCode";
import { listFailingModules } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { describeModuleCodes, describeReadCount, formatFailingSystems } from "@/domain/modules/moduleText";
import { evaluateCurrentReadiness } from "@/domain/readiness/readiness";
import { describeReadiness } from "@/domain/readiness/readinessText";
import type { VehicleEvent } from "@/domain/scan/scan";
import type { UnitPreferences } from "@/domain/settings/settings";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";

/**
 * Six rows is the list limit that every Android Auto host supports. The rows and their titles never change: Android
 * Auto counts such a change against a quota of five templates, and closes an app that exceeds it.
 */
const ROW_NAMES = ["vehicle", "headline", "modules", "openCodes", "urgencyList", "readiness"] as const;
const MAX_LISTED_CODE_COUNT = 3;
export const PHRASE_SEPARATOR = " · ";

/** Each row's phrases, most important first, because the car truncates the end of a row. Null is "Not scanned". */
type RowPhrases = Record<(typeof ROW_NAMES)[number], string[] | null>;

export interface CarDisplayRow {
	title: string;
	text: string;
	/** Set on the headline row, for the icon and colour of the phone's preview. The car shows only text. */
	headlineKind?: Headline["kind"];
}

/** The stored records that decide the rows. */
export interface CarDisplayRecords {
	vehicle: Vehicle | null;
	/** The scans that decide the vehicle's open codes, newest first. */
	codeScans: CodeScan[];
	/** The scans that decide its failing modules, newest first. */
	moduleScans: ModuleScan[];
	latestClear: VehicleEvent | null;
	preferences: UnitPreferences;
}

export function buildCarDisplayRows(records: CarDisplayRecords, catalog: Catalog): CarDisplayRow[] {
	const { vehicle, codeScans, moduleScans } = records;
	const scan = mergeOpenCodes(codeScans);
	const diagnosis = vehicle && scan && diagnoseScan(scan, catalog, vehicle);
	const phrases: RowPhrases = {
		vehicle: describeVehicle(vehicle, scan),
		headline: diagnosis && describeBriefHeadline(diagnosis),
		modules: describeModuleScans(moduleScans),
		openCodes: diagnosis && describeOpenCodes(diagnosis),
		urgencyList: diagnosis && describeUrgencyList(diagnosis),
		readiness: describeCurrentReadiness(records),
	};
	return ROW_NAMES.map((name) => ({
		title: t(`carDisplay.row.${name}`),
		text: phrases[name]?.join(PHRASE_SEPARATOR) ?? t("carDisplay.notScanned"),
		headlineKind: name === "headline" ? diagnosis?.headline.kind : undefined,
	}));
}

function describeVehicle(vehicle: Vehicle | null, scan: CodeScan | null): string[] {
	if (!vehicle) return [t("carDisplay.noVehicle"), t("carDisplay.addWhenParked")];
	return [getVehicleName(vehicle), scan ? describeScanTime(scan) : t("carDisplay.scanWhenParked")];
}

function describeCurrentReadiness({
	vehicle,
	codeScans,
	latestClear,
	preferences,
}: CarDisplayRecords): string[] | null {
	const [latestScan] = codeScans;
	if (!vehicle || !latestScan) return null;
	const { title, reason } = describeReadiness(evaluateCurrentReadiness(latestScan, vehicle, latestClear), preferences);
	return [title, reason];
}

/** Omits the phone's "safe to drive", which truncation would separate from its warning about a flashing light. */
function describeBriefHeadline(diagnosis: Diagnosis): string[] {
	const { title, advice } = describeHeadline(diagnosis);
	const { kind } = diagnosis.headline;
	return [title, kind === "fixSoon" || kind === "monitor" ? t(`carDisplay.advice.${kind}`) : advice];
}

function describeOpenCodes(diagnosis: Diagnosis): string[] {
	const { scan, codes } = diagnosis;
	if (codes.length === 0) return [describeEmptyList(scan)];

	const codeCount = describeCodeCount(diagnosis);
	const phrases = [hasAllCodes(scan) ? codeCount : t("carDisplay.countAtLeast", { codeCount })];
	for (const { urgency, count } of countByUrgency(codes)) {
		phrases.push(t("urgency.codeCount", { count, urgency: t(`urgency.name.${urgency}`) }));
	}
	const retestCount = codes.filter(isAwaitingRetest).length;
	if (retestCount > 0) phrases.push(t("urgency.awaitingRetestCount", { count: retestCount }));
	return phrases;
}

function describeUrgencyList({ scan, codes }: Diagnosis): string[] {
	const activeCodes = filterActiveCodes(codes);
	if (activeCodes.length === 0) return [describeEmptyList(scan)];

	const phrases = activeCodes
		.slice(0, MAX_LISTED_CODE_COUNT)
		.map((ratedCode, index) => (index === 0 ? `${ratedCode.code} ${getCodeTitle(ratedCode)}` : ratedCode.code));
	const omittedCount = activeCodes.length - phrases.length;
	return omittedCount > 0 ? [...phrases, t("carDisplay.moreCodes", { count: omittedCount })] : phrases;
}

function describeModuleScans(scans: ModuleScan[]): string[] | null {
	const [latestScan] = scans;
	if (!latestScan) return null;

	const failingModules = listFailingModules(scans);
	const [latestFailure] = failingModules;
	if (latestFailure) {
		const names = formatFailingSystems(failingModules);
		return [t("carDisplay.failingModules", { names }), describeScanTime(latestFailure.scan)];
	}
	const { reading } = latestScan;
	return [describeReadCount(reading), describeModuleCodes(reading), describeScanTime(latestScan)];
}

/** The time is absolute because no timer refreshes the car's screen, so "Today" would become false. */
function describeScanTime({ startedAt }: VehicleEvent): string {
	return t("carDisplay.scannedAt", { time: formatDateTime(startedAt) });
}

function describeEmptyList(scan: CodeScan): string {
	return hasAllCodes(scan) ? t("carDisplay.none") : t("carDisplay.notKnown");
}
