import { t } from "@/i18n";
import type { MappedCode } from "./codeMapping";

type Slots = Record<"name" | "label" | "part" | "position", string>;

/** Returns the values of the `{slot}` markers in the texts of a failure mode or condition. */
export function getSlots({ fault, placement }: MappedCode): Slots {
	const { labels, positions } = placement;
	const prefixes = fault.kind === "component" ? positions.filter(({ isNamePrefix }) => isNamePrefix) : [];
	const suffixes = positions.filter((position) => !prefixes.includes(position));
	const componentName = fault.kind === "component" ? fault.component.name : "";
	const name = [...prefixes.map((prefix) => prefix.label), componentName].join(" ");
	const label = formatLabels(labels);
	return {
		name,
		label,
		part: label ? `${name} ${label}` : `the ${name}`,
		position: suffixes.map((suffix) => suffix.label).join(", "),
	};
}

/** Replaces each `{slot}`, removes the space that an empty one leaves, and capitalises the result. */
export function fillSlots(template: string, slots: Slots): string {
	const text = template
		.replace(/\{(name|label|part|position)\}/g, (_, slotName: keyof Slots) => slots[slotName])
		.replace(/ +(?=[ .,:)])/g, "")
		.trim();
	return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatLabels([first = "", second]: string[]): string {
	return second ? t("catalog.labelPair", { first, second }) : first;
}
