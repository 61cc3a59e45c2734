import { t } from "@/i18n";
import type { Component, WrittenEntry } from "./catalogSchema";
import type { MappedCode } from "./codeMapping";
import { composeAdvice, composeUrgency, inheritAdvice } from "./composeAdvice";
import { fillSlots, getSlots } from "./textSlots";

/** A code's general entry, written or composed. `fuels` is set when only some vehicles have the part. */
export type CatalogEntry = WrittenEntry & Pick<Component, "fuels">;

export type EntryHeader = Pick<CatalogEntry, "code" | "system" | "title" | "urgency">;

export function composeEntry(mappedCode: MappedCode): CatalogEntry {
	const { fault } = mappedCode;
	const advice =
		fault.kind === "condition"
			? inheritAdvice(fault.condition, fault.base)
			: { ...composeAdvice(fault.component, fault.failureMode), fuels: fault.component.fuels };
	return { ...advice, ...composeHeader(mappedCode), explanation: composeExplanation(mappedCode) };
}

/** Composes only the fields that a search result shows. */
export function composeHeader(mappedCode: MappedCode): EntryHeader {
	const { code, fault } = mappedCode;
	const urgency =
		fault.kind === "condition" ? fault.condition.urgency : composeUrgency(fault.component, fault.failureMode);
	return { code, system: fault.system, title: composeTitle(mappedCode), urgency };
}

function composeTitle(mappedCode: MappedCode): string {
	const { fault } = mappedCode;
	const { title } = fault.kind === "condition" ? fault.condition : fault.failureMode;
	const slots = getSlots(mappedCode);
	const needsPositionSuffix = slots.position !== "" && !title.includes("{position}");
	return fillSlots(needsPositionSuffix ? `${title} ({position})` : title, slots);
}

function composeExplanation(mappedCode: MappedCode): string {
	const { fault, placement } = mappedCode;
	const sentences =
		fault.kind === "condition" ? [fault.condition.explanation] : [fault.failureMode.explanation, fault.component.role];
	const labelNotes = placement.labels.length > 0 ? [getLabelNote(mappedCode)] : [];
	const positionNotes = placement.positions.flatMap(({ note }) => note ?? []);
	return fillSlots([...sentences, ...labelNotes, ...positionNotes].join(" "), getSlots(mappedCode));
}

function getLabelNote({ fault, placement }: MappedCode): string {
	const labelNote =
		fault.kind === "condition" ? (fault.condition.labelNote ?? fault.base.labelNote) : fault.component.labelNote;
	if (labelNote) return labelNote;

	const [label = "", secondLabel] = placement.labels;
	if (secondLabel) return t("catalog.labelNotes.pair", { first: label, second: secondLabel });
	return /\d/.test(label) ? t("catalog.labelNotes.number", { label }) : t("catalog.labelNotes.letter", { label });
}
