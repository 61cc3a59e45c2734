import { z } from "zod";
import { type Fuel, fuelSchema } from "@/domain/vehicle/vehicle";
import relatedCodeRules from "./data/relatedCodes.json";
import { appliesToFuel } from "./fuelAdvice";

/** Whole codes, or leading characters that stand for a range: "U01" matches U0100 to U01FF. */
const codePrefixesSchema = z.array(z.string().regex(/^[PCBU][0-3][0-9A-F]{1,3}$/)).nonempty();

/** Matches one `checkFirst` code together with at least one other code from `related`. */
const patternSchema = z.strictObject({ checkFirst: codePrefixesSchema, related: codePrefixesSchema });

const ruleSchema = z.strictObject({
	advice: z.string(),
	fuels: z.array(fuelSchema).nonempty().optional(),
	patterns: z.array(patternSchema).nonempty(),
});

type Pattern = z.infer<typeof patternSchema>;

/** Ordered from the most specific rule to the least. */
const RULES = z.array(ruleSchema).parse(relatedCodeRules);

export interface RelatedCodeGroup {
	/** In input order, including `checkFirstCode`. */
	codes: string[];
	checkFirstCode: string;
	advice: string;
}

/**
 * Groups the `codes` that may share a cause. Each code belongs to the first rule that matches it.
 * An undefined `fuel` excludes no rule.
 */
export function findRelatedCodes(codes: string[], fuel: Fuel | undefined): RelatedCodeGroup[] {
	const groups: RelatedCodeGroup[] = [];
	let ungroupedCodes = [...new Set(codes)];

	for (const { patterns, advice } of RULES.filter((rule) => appliesToFuel(rule, fuel))) {
		for (const pattern of patterns) {
			const match = matchPattern(pattern, ungroupedCodes);
			if (match) {
				groups.push({ ...match, advice });
				ungroupedCodes = ungroupedCodes.filter((code) => !match.codes.includes(code));
			}
		}
	}
	return groups;
}

function matchPattern(pattern: Pattern, codes: string[]): Omit<RelatedCodeGroup, "advice"> | null {
	const checkFirstCodes = selectCodes(codes, pattern.checkFirst);
	const [checkFirstCode] = checkFirstCodes;
	const relatedCodes = selectCodes(codes, pattern.related).filter((code) => code !== checkFirstCode);
	if (checkFirstCode === undefined || relatedCodes.length === 0) {
		return null;
	}
	return {
		codes: codes.filter((code) => checkFirstCodes.includes(code) || relatedCodes.includes(code)),
		checkFirstCode,
	};
}

/** Returns the matching `codes` in the order of `prefixes`, which is their priority. */
function selectCodes(codes: string[], prefixes: string[]): string[] {
	return prefixes.flatMap((prefix) => codes.filter((code) => code.startsWith(prefix)));
}
