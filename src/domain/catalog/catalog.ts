import { z } from "zod";
import { writtenEntrySchema } from "./catalogSchema";
import type { Catalog, CodeInfo, VehicleCriteria } from "./codeInfo";
import airIntake from "./data/written/airIntake.json";
import body from "./data/written/body.json";
import chassis from "./data/written/chassis.json";
import cooling from "./data/written/cooling.json";
import electrical from "./data/written/electrical.json";
import emissions from "./data/written/emissions.json";
import engine from "./data/written/engine.json";
import fuel from "./data/written/fuel.json";
import hybrid from "./data/written/hybrid.json";
import ignition from "./data/written/ignition.json";
import network from "./data/written/network.json";
import transmission from "./data/written/transmission.json";

/** Validates the bundled data and returns the catalogue over it. */
export function loadCatalog(): Catalog {
	const entries = z
		.array(writtenEntrySchema)
		.parse(
			[
				engine,
				ignition,
				fuel,
				airIntake,
				cooling,
				emissions,
				transmission,
				electrical,
				hybrid,
				network,
				chassis,
				body,
			].flat(),
		);

	function findCode(code: string, { fuel }: VehicleCriteria): CodeInfo | null {
		const entry = entries.find((candidate) => candidate.code === code);
		const firstCheck = entry?.firstChecks.find(({ fuels }) => !fuel || !fuels || fuels.includes(fuel));
		if (!entry || !firstCheck) return null;
		const causes = entry.causes.filter(({ fuels }) => !fuel || !fuels || fuels.includes(fuel));
		const { system, title, explanation, symptoms, urgency, isSafetyCritical = false } = entry;
		return {
			code,
			system,
			title,
			explanation,
			symptoms,
			baseUrgency: urgency,
			isSafetyCritical,
			causes,
			firstCheck,
			definingMake: null,
			override: null,
		};
	}

	return {
		findCode,
		searchCodes: (query) =>
			entries
				.filter(({ code, title }) => `${code} ${title}`.toLowerCase().includes(query.trim().toLowerCase()))
				.map(({ code, system, title, urgency }) => ({ code, system, title, urgency, definingMake: null })),
	};
}
