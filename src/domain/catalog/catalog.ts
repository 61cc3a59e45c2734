import { normalizeMake } from "@/domain/vehicle/makes";
import { loadCatalogData } from "./catalogData";
import type { ManufacturerEntry, WrittenEntry } from "./catalogSchema";
import type { Catalog, CodeInfo, CodeSummary, VehicleCriteria } from "./codeInfo";
import { createCodeMapping, type MappedCode } from "./codeMapping";
import { composeEntry, composeHeader } from "./composeEntry";
import { selectFuelAdvice } from "./fuelAdvice";
import { listOverrides } from "./overrides";
import { createSearch } from "./search";

type EntrySource = WrittenEntry | ManufacturerEntry | MappedCode;

/** Validates the bundled data and returns the catalogue over it. An entry is composed only when it is requested. */
export function loadCatalog(): Catalog {
	const data = loadCatalogData();
	const { manufacturerEntries, overrides } = data;
	const writtenEntries = data.systems.flatMap((systemData) => systemData.writtenEntries);
	const writtenEntriesByCode = new Map(writtenEntries.map((entry) => [entry.code, entry]));
	const codeMapping = createCodeMapping(data);
	const search = createSearch(data, codeMapping);

	function findSource(code: string, make: string): EntrySource | undefined {
		return (
			writtenEntriesByCode.get(code) ??
			codeMapping.findMappedCode(code) ??
			manufacturerEntries.find((entry) => entry.code === code && entry.makes.includes(make))
		);
	}

	function findCode(code: string, vehicle: VehicleCriteria): CodeInfo | null {
		const make = normalizeMake(vehicle.make ?? "");
		const source = findSource(code, make);
		if (!source) return null;

		const entry = "fault" in source ? composeEntry(source) : source;
		const override = listOverrides(overrides, vehicle).find(({ codes }) => codes.includes(code));
		return {
			code,
			system: entry.system,
			title: entry.title,
			explanation: entry.explanation,
			symptoms: entry.symptoms,
			baseUrgency: entry.urgency,
			isSafetyCritical: entry.isSafetyCritical ?? false,
			...selectFuelAdvice(override ?? entry, vehicle.fuel),
			definingMake: "makes" in source ? make : null,
			override: override ? { urgency: override.urgency, note: override.note } : null,
		};
	}

	function searchCodes(query: string, vehicle: VehicleCriteria): CodeSummary[] {
		const make = normalizeMake(vehicle.make ?? "");
		const vehicleOverrides = listOverrides(overrides, vehicle);
		const sources = search(query, make).flatMap((code) => findSource(code, make) ?? []);
		return sources.map((source) => {
			const { code, system, title, urgency } = "fault" in source ? composeHeader(source) : source;
			const override = vehicleOverrides.find(({ codes }) => codes.includes(code));
			return {
				code,
				system,
				title,
				urgency: override?.urgency ?? urgency,
				definingMake: "makes" in source ? make : null,
			};
		});
	}

	return { findCode, searchCodes };
}
