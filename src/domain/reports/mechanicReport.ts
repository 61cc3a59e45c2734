import type { Diagnosis, Headline } from "@/domain/codes/diagnosis";
import { describeHeadline } from "@/domain/codes/diagnosisText";
import { listFailingModules } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { describeFailingModules } from "@/domain/modules/moduleText";
import type { Readiness } from "@/domain/readiness/readiness";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import { buildCodeSections, buildModuleSections, buildReadinessSection, type ReportSection } from "./reportSections";
import type { ExportSubject } from "./textDocument";

export interface MechanicReport extends ExportSubject {
	/** The lines under the vehicle's model. */
	subjectLines: string[];
	headline: { kind: Headline["kind"]; title: string; message: string };
	sections: ReportSection[];
}

interface ReportSource {
	vehicle: Vehicle;
	diagnosis: Diagnosis;
	readiness: Readiness;
	/** The scans that decide which modules are failing, newest first. */
	moduleScans: ModuleScan[];
	preferences: UnitPreferences;
}

export function buildMechanicReport({
	vehicle,
	diagnosis,
	readiness,
	moduleScans,
	preferences,
}: ReportSource): MechanicReport {
	const { nickname, engine, fuel, vinPattern } = vehicle;
	const { startedAt } = diagnosis.scan;
	const { title, advice } = describeHeadline(diagnosis);
	const failingModules = listFailingModules(moduleScans);
	const message = failingModules.length > 0 ? `${advice} ${describeFailingModules(failingModules)}.` : advice;

	return {
		title: t("reports.mechanic.title"),
		vehicle,
		startedAt,
		subjectLines: [
			joinSummary([
				nickname,
				engine,
				t(`vehicle.fuel.${fuel}`),
				vinPattern && t("reports.mechanic.vinPattern", { vinPattern }),
			]),
			t("reports.mechanic.scannedAt", { dateTime: formatDateTime(startedAt) }),
		],
		headline: { kind: diagnosis.headline.kind, title, message },
		sections: [
			...buildCodeSections(diagnosis, preferences),
			buildReadinessSection(readiness, preferences),
			...buildModuleSections(moduleScans),
		],
	};
}
