import type { UnitPreferences } from "@/domain/settings/settings";
import { type Estimate, formatEstimate } from "@/domain/units/estimate";
import { t } from "@/i18n";
import { DRIVE_GUIDES } from "./driveGuide";
import type { MonitorName } from "./monitorStatus";

const CRUISE_SPEED: Estimate = { values: [80, 100], unit: "kilometresPerHour", roundingStep: 10 };
const COAST_SPEED: Estimate = { values: [30], unit: "kilometresPerHour", roundingStep: 10 };
const REGENERATION_DISTANCE: Estimate = { values: [300, 800], unit: "kilometres", roundingStep: 100 };

type GuideQuantities = Record<"cruiseSpeed" | "coastSpeed" | "regenerationDistance", string>;

export interface DriveStepText {
	title: string;
	detail: string;
}

function formatGuideQuantities(preferences: UnitPreferences): GuideQuantities {
	return {
		cruiseSpeed: formatEstimate(CRUISE_SPEED, preferences),
		coastSpeed: formatEstimate(COAST_SPEED, preferences),
		regenerationDistance: formatEstimate(REGENERATION_DISTANCE, preferences),
	};
}

/** Returns a noun phrase, such as "a cold start and three minutes at idle". */
export function describeMonitorNeed(monitor: MonitorName, preferences: UnitPreferences): string {
	return t(`readiness.monitor.${monitor}.need`, formatGuideQuantities(preferences));
}

export function describeDriveSteps(monitor: MonitorName, preferences: UnitPreferences): DriveStepText[] {
	const quantities = formatGuideQuantities(preferences);
	return DRIVE_GUIDES[monitor].steps.map((step) => ({
		title: t(`readiness.guide.step.${step}.title`, quantities),
		detail: t(`readiness.guide.step.${step}.detail`, quantities),
	}));
}
