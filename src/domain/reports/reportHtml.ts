import { formatVehicleModel } from "@/domain/vehicle/vehicle";
import { LANGUAGE_TAG, t } from "@/i18n";
import type { MechanicReport } from "./mechanicReport";
import type { ReportRow, ReportSection } from "./reportSections";
import { REPORT_STYLE_SHEET } from "./reportStyleSheet";

export function renderReportHtml({ title, vehicle, subjectLines, headline, sections }: MechanicReport): string {
	return `<!doctype html>
<html lang="${LANGUAGE_TAG}">
<head><meta charset="utf-8">${renderText("title", title)}<style>${REPORT_STYLE_SHEET}</style></head>
<body>
<header>${renderText("strong", t("reports.appName"))}${renderText("span", title)}</header>
${renderText("h1", formatVehicleModel(vehicle))}
${renderText("p", ...subjectLines)}
<div class="headline ${headline.kind}">${renderText("strong", headline.title)}${renderText("p", headline.message)}</div>
${sections.map(renderSection).join("\n")}
${renderText("footer", t("reports.mechanic.disclaimer"))}
</body>
</html>`;
}

function renderSection({ heading, notes, rows, isCompact }: ReportSection): string {
	return `<section class="${isCompact ? "compact" : ""}">
${renderText("h2", heading)}${renderText("p", ...notes)}
<div>${rows.map(renderRow).join("\n")}</div>
</section>`;
}

function renderRow({ label, value, urgency, details = [] }: ReportRow): string {
	const valueClassName = urgency ? `value badge ${urgency}` : "value";
	return `<div class="row">
<div>${renderText("span", label)}<span class="${valueClassName}">${escapeHtml(value)}</span></div>
${renderText("small", ...details)}
</div>`;
}

/** Renders one `tagName` element for each of `texts`. */
function renderText(tagName: string, ...texts: string[]): string {
	return texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join("");
}

function escapeHtml(text: string): string {
	return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}
