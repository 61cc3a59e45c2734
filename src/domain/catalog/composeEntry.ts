import { t } from "@/i18n";
import type { Component, WrittenEntry } from "./catalogSchema";
import { composeAdvice } from "./composeAdvice";
import type { MappedCode } from "./mappedCodes";

/** A code's general entry, written or composed. `fuels` is set when only some vehicles have the part. */
export type CatalogEntry = WrittenEntry & Pick<Component, "fuels">;

interface TextTemplate {
	title: string;
	explanation: string;
	name?: string;
	labelNote?: string;
}

export function composeEntry(mappedCode: MappedCode): CatalogEntry {
	const { code, system, fault } = mappedCode;
	if (fault.kind === "condition") {
		return { ...fault.condition, ...composeText(fault.condition, mappedCode), code, system };
	}

	const { component, failureMode } = fault;
	const { name, role, labelNote, fuels } = component;
	const template = { title: failureMode.title, explanation: `${failureMode.explanation} ${role}`, name, labelNote };
	return {
		...composeText(template, mappedCode),
		...composeAdvice(component, failureMode),
		code,
		system: failureMode.system ?? system,
		fuels,
	};
}

function composeText(
	template: TextTemplate,
	{ labels, positions }: MappedCode,
): Pick<CatalogEntry, "title" | "explanation"> {
	const { name = "" } = template;
	const label = formatLabels(labels);
	const position = positions.map((item) => item.label).join(", ");
	const slots = { name, label, position, part: label ? `${name} ${label}` : `the ${name}` };

	const hasPositionSuffix = position !== "" && !template.title.includes("{position}");
	const title = hasPositionSuffix ? `${template.title} ({position})` : template.title;
	const labelNotes = label ? [template.labelNote ?? getGeneralLabelNote(labels)] : [];
	const positionNotes = positions.flatMap(({ note }) => note ?? []);
	const explanation = [template.explanation, ...labelNotes, ...positionNotes].join(" ");
	return { title: fillSlots(title, slots), explanation: fillSlots(explanation, slots) };
}

function formatLabels([first = "", second]: string[]): string {
	return second ? t("catalog.labelPair", { first, second }) : first;
}

function getGeneralLabelNote([label, second]: string[]): string {
	return second ? t("catalog.labelPairNote") : t("catalog.labelNote", { label });
}

/** Replaces each `{slot}`, removes the space that an empty one leaves, and capitalises the result. */
function fillSlots(template: string, slots: Record<string, string>): string {
	const text = template
		.replace(/\{(\w+)\}/g, (slot, slotName: string) => slots[slotName] ?? slot)
		.replace(/ +(?=[ .,:)])/g, "")
		.trim();
	return text.charAt(0).toUpperCase() + text.slice(1);
}
