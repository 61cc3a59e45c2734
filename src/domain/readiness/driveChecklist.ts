import { listActiveCodes } from "@/domain/codes/codeChanges";
import type { CodeScan } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import type { UnitPreferences } from "@/domain/settings/settings";
import { formatEstimate } from "@/domain/units/estimate";
import { formatQuantity } from "@/domain/units/quantity";
import type { Unit } from "@/domain/units/unit";
import { t } from "@/i18n";
import { findMonitorForCode } from "./codeMonitor";
import {
	AMBIENT_RANGE_CELSIUS,
	COLD_COOLANT_LIMIT_CELSIUS,
	type DriveSensors,
	evaluateAmbientTemperature,
	evaluateColdEngine,
	evaluateFuelLevel,
	FUEL_LEVEL_RANGE_PERCENT,
	type SensorOutcome,
} from "./driveConditions";
import { DRIVE_GUIDES, type SensorCondition } from "./driveGuide";
import type { MonitorName } from "./monitorStatus";

/** What the car reported before a drive. */
export interface DriveCheck {
	scan: CodeScan;
	sensors: DriveSensors;
}

export interface ChecklistItem {
	state: "unchecked" | "met" | "unmet" | "unknown";
	title: string;
	/** The requirement, or what to do about an unmet one. */
	detail: string;
	/** Absent while `state` is "unchecked". */
	result?: string;
}

interface SensorSource {
	sensor: keyof DriveSensors;
	unit: Unit;
	evaluateSensors(sensors: DriveSensors): SensorOutcome;
}

const SOURCE_BY_CONDITION: Record<SensorCondition, SensorSource> = {
	fuelLevel: { sensor: "fuelLevelPercent", unit: "percent", evaluateSensors: evaluateFuelLevel },
	coldEngine: { sensor: "coolantCelsius", unit: "celsius", evaluateSensors: evaluateColdEngine },
	ambientTemperature: { sensor: "ambientCelsius", unit: "celsius", evaluateSensors: evaluateAmbientTemperature },
};

const STATE_BY_OUTCOME: Record<SensorOutcome, ChecklistItem["state"]> = {
	met: "met",
	tooLow: "unmet",
	tooHigh: "unmet",
	notReported: "unknown",
	airNotReported: "unknown",
};

/** Returns the enabling conditions of `monitor`, which are all unchecked while `check` is null. */
export function buildDriveChecklist(
	monitor: MonitorName,
	check: DriveCheck | null,
	preferences: UnitPreferences,
): ChecklistItem[] {
	const sensorItems = DRIVE_GUIDES[monitor].conditions.map((condition) =>
		buildSensorItem(condition, check, preferences),
	);
	return [...sensorItems, buildCodesItem(monitor, check)];
}

function buildSensorItem(
	condition: SensorCondition,
	check: DriveCheck | null,
	preferences: UnitPreferences,
): ChecklistItem {
	const limits = {
		fuelRange: formatEstimate({ values: FUEL_LEVEL_RANGE_PERCENT, unit: "percent", roundingStep: 1 }, preferences),
		ambientRange: formatEstimate({ values: AMBIENT_RANGE_CELSIUS, unit: "celsius", roundingStep: 1 }, preferences),
		coldLimit: formatQuantity({ value: COLD_COOLANT_LIMIT_CELSIUS, unit: "celsius" }, preferences),
	};
	const title = t(`readiness.guide.condition.${condition}.title`);
	const detailKey = `readiness.guide.condition.${condition}.detail` as const;
	if (!check) return { state: "unchecked", title, detail: t(detailKey, limits) };

	const { sensor, unit, evaluateSensors } = SOURCE_BY_CONDITION[condition];
	const outcome = evaluateSensors(check.sensors);
	const value = check.sensors[sensor];
	return {
		state: STATE_BY_OUTCOME[outcome],
		title,
		// An outcome without a `detail_<outcome>` string falls back to `detail`.
		detail: t(detailKey, { ...limits, context: outcome }),
		result: value === null ? t("readiness.guide.condition.notReported") : formatQuantity({ value, unit }, preferences),
	};
}

/** Manufacturers decide which codes suspend which monitor, so every active code counts as a possible block. */
function buildCodesItem(monitor: MonitorName, check: DriveCheck | null): ChecklistItem {
	const text = {
		title: t("readiness.guide.condition.blockingCodes.title"),
		detail: t("readiness.guide.condition.blockingCodes.detail"),
	};
	if (!check) return { ...text, state: "unchecked" };

	const codes = listActiveCodes(check.scan.reading);
	if (codes.length > 0) {
		const detail = describeBlockingCodes(codes, monitor, check.scan);
		return { ...text, state: "unmet", detail, result: t("scan.result.found", { count: codes.length }) };
	}
	return hasAllCodes(check.scan)
		? { ...text, state: "met", result: t("scan.result.none") }
		: { ...text, state: "unknown", result: t("scan.result.incomplete") };
}

function describeBlockingCodes(codes: string[], monitor: MonitorName, { reading }: CodeScan): string {
	const ignitionType = reading.emissionsStatus.monitorStatus?.ignitionType;
	const monitorCodes = codes.filter((code) => ignitionType && findMonitorForCode(code, ignitionType) === monitor);
	return monitorCodes.length > 0
		? t("readiness.guide.condition.blockingCodes.ownFault", { codes: monitorCodes.join(", ") })
		: t("readiness.guide.condition.blockingCodes.otherFault", { codes: codes.join(", ") });
}
