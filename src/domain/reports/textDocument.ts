import { format } from "date-fns/format";
import { formatVehicleModel, getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";

/** A plain-text export. */
export interface TextDocument {
	title: string;
	/** The file name without its extension. */
	baseName: string;
	text: string;
}

export interface TextSection {
	heading: string;
	lines: (string | null)[];
}

/** What an export is about. */
export interface ExportSubject {
	title: string;
	vehicle: Vehicle;
	startedAt: string;
}

export function getExportBaseName({ title, vehicle, startedAt }: ExportSubject): string {
	return `${getVehicleName(vehicle)} ${title} ${format(startedAt, "yyyy-MM-dd HHmm")}`;
}

export function formatValueLine({ label, value }: { label: string; value: string }): string {
	return `${label}: ${value}`;
}

/** Omits null lines, and sections that have no other line. */
export function formatTextSections(sections: TextSection[]): string {
	return sections
		.map(({ heading, lines }) => ({ heading, lines: lines.filter((line) => line !== null) }))
		.filter(({ lines }) => lines.length > 0)
		.map(({ heading, lines }) => [heading.toUpperCase(), ...lines].join("\n"))
		.join("\n\n");
}

export function buildTextDocument(subject: ExportSubject, sections: TextSection[]): TextDocument {
	const { title, vehicle, startedAt } = subject;
	const header = {
		heading: t("reports.documentHeading", { title }),
		lines: [joinSummary([vehicle.nickname, formatVehicleModel(vehicle), vehicle.engine]), formatDateTime(startedAt)],
	};
	return { title, baseName: getExportBaseName(subject), text: formatTextSections([header, ...sections]) };
}
