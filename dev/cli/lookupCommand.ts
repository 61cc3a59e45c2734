import { createInterface } from "node:readline";
import { z } from "zod";
import { loadCatalog } from "@/domain/catalog/catalog";
import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { parseCodeInput } from "@/domain/catalog/codeInput";
import { describeCodeStructure } from "@/domain/catalog/codeStructure";
import { resolveUrgency, type Urgency } from "@/domain/codes/urgency";
import { fuelSchema } from "@/domain/vehicle/vehicle";
import { parseOptions } from "./options";

type LookupResult =
	| {
			code: string;
			title: string | null;
			explanation: string;
			urgency: Urgency;
			causes: string[];
			firstCheck: string | null;
	  }
	| { code: string; error: "invalidCode" };

const optionsSchema = z.object({
	make: z.string().optional(),
	model: z.string().optional(),
	year: z
		.string()
		.regex(/^\d{4}$/, "Expected a four-digit year")
		.transform(Number)
		.optional(),
	fuel: fuelSchema.optional(),
});

/** Prints one JSON line for each code on stdin, rated as a stored code. */
export async function runLookupCommand(args: string[]): Promise<void> {
	const vehicle = parseOptions(args, optionsSchema);
	const catalog = loadCatalog();
	for await (const line of createInterface({ input: process.stdin })) {
		if (line.trim() !== "") console.log(JSON.stringify(lookUpCode(catalog, line.trim(), vehicle)));
	}
}

function lookUpCode(catalog: Catalog, text: string, vehicle: VehicleCriteria): LookupResult {
	const code = parseCodeInput(text);
	if (!code) return { code: text, error: "invalidCode" };

	const codeInfo = catalog.findCode(code, vehicle);
	return {
		code,
		title: codeInfo?.title ?? null,
		explanation: codeInfo?.explanation ?? describeCodeStructure(code).description,
		urgency: resolveUrgency({ codeInfo, kinds: ["stored"], freezeFrame: null }).urgency,
		causes: codeInfo?.causes.map((cause) => cause.text) ?? [],
		firstCheck: codeInfo?.firstCheck.text ?? null,
	};
}
