import { normalizeMake } from "@/domain/vehicle/makes";
import { loadCatalogData } from "./catalogData";
import type { Catalog, CodeInfo, CodeSummary, VehicleCriteria } from "./codeInfo";
import { type CatalogEntry, composeEntry } from "./composeEntry";
import { selectFuelAdvice } from "./fuelAdvice";
import { listMappedCodes } from "./mappedCodes";
import { findOverride } from "./overrides";
import { createSearch } from "./search";

/** Validates the bundled data and returns the catalogue over it. An entry is composed only when it is requested. */
export function loadCatalog(): Catalog {
	const data = loadCatalogData();
	const { manufacturerEntries, overrides, searchVocabulary } = data;
	const writtenEntries = data.systems.flatMap((systemData) => systemData.writtenEntries);
	const mappedCodes = listMappedCodes(data);
	const writtenEntriesByCode = new Map(writtenEntries.map((entry) => [entry.code, entry]));
	const mappedCodesByCode = new Map(mappedCodes.map((mappedCode) => [mappedCode.code, mappedCode]));
	const search = createSearch({ writtenEntries, manufacturerEntries, mappedCodes, vocabulary: searchVocabulary });

	function findGenericEntry(code: string): CatalogEntry | undefined {
		const mappedCode = mappedCodesByCode.get(code);
		return mappedCode ? composeEntry(mappedCode) : writtenEntriesByCode.get(code);
	}

	function findCode(code: string, vehicle: VehicleCriteria): CodeInfo | null {
		const make = normalizeMake(vehicle.make ?? "");
		const manufacturerEntry = manufacturerEntries.find((entry) => entry.code === code && entry.makes.includes(make));
		const entry = manufacturerEntry ?? findGenericEntry(code);
		if (!entry) return null;

		const override = findOverride(overrides, code, vehicle);
		return {
			code,
			system: entry.system,
			title: entry.title,
			explanation: entry.explanation,
			symptoms: entry.symptoms,
			baseUrgency: entry.urgency,
			isSafetyCritical: entry.isSafetyCritical ?? false,
			...selectFuelAdvice(override ?? entry, vehicle.fuel),
			definingMake: manufacturerEntry ? make : null,
			override: override && { urgency: override.urgency, note: override.note },
		};
	}

	function searchCodes(query: string, vehicle: VehicleCriteria): CodeSummary[] {
		const codes = search(query, normalizeMake(vehicle.make ?? ""));
		return codes.flatMap((code) => findCode(code, vehicle) ?? []).map(summarizeCode);
	}

	return { findCode, searchCodes };
}

function summarizeCode({ code, system, title, definingMake, baseUrgency, override }: CodeInfo): CodeSummary {
	return { code, system, title, definingMake, urgency: override?.urgency ?? baseUrgency };
}
