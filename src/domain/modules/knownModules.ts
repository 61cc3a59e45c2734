import { z } from "zod";
import { vinPatternSchema } from "@/domain/vehicle/vehicle";
import { busSearchSchema, type ModuleReading, moduleIdentitySchema } from "./moduleScan";

/** What the next scan needs to skip or resume the search. It holds no codes, because vehicles can share it. */
export const knownModulesSchema = z.object({
	/** The VIN pattern, or the vehicle's ID for a car that reports no VIN. */
	ownerId: z.union([vinPatternSchema, z.uuid()]),
	/** The make whose address table named the modules. */
	make: z.string(),
	search: busSearchSchema,
	modules: z.array(moduleIdentitySchema),
});

export type KnownModules = z.infer<typeof knownModulesSchema>;

export function buildKnownModules(ownerId: string, { make, search, modules }: ModuleReading): KnownModules {
	const identities = modules.map(({ outcome, negativeResponseCode, codes, ...identity }) => identity);
	return { ownerId, make, search, modules: identities };
}
