import type { Fuel } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { Advice } from "./catalogSchema";
import type { Cause, CodeInfo } from "./codeInfo";

interface FuelRestriction {
	fuels?: Fuel[];
}

type FuelAdvice = Pick<CodeInfo, "causes" | "firstCheck">;

/** An unknown `fuel` rules nothing out. */
export function appliesToFuel({ fuels }: FuelRestriction, fuel: Fuel | undefined): boolean {
	return !fuel || !fuels || fuels.includes(fuel);
}

/** Returns the causes and the first check of `advice` that apply to a vehicle with `fuel`. */
export function selectFuelAdvice(
	advice: Pick<Advice, "causes" | "firstChecks"> & FuelRestriction,
	fuel: Fuel | undefined,
): FuelAdvice {
	const causes = advice.causes.filter((cause) => appliesToFuel(cause, fuel));
	const firstCheck = advice.firstChecks.find((check) => appliesToFuel(check, fuel));
	if (!appliesToFuel(advice, fuel) || causes.length === 0 || !firstCheck) return getUnexpectedFuelAdvice();

	const hasMixedFuels = causes.some(isPetrolOnly) && causes.some(isDieselOnly);
	return {
		causes: causes.map((cause) => ({
			text: hasMixedFuels ? formatCauseWithFuel(cause) : cause.text,
			cost: cause.cost,
		})),
		firstCheck: { text: firstCheck.text, cost: firstCheck.cost, minutes: firstCheck.minutes },
	};
}

function formatCauseWithFuel(cause: Cause & FuelRestriction): string {
	if (isPetrolOnly(cause)) return t("catalog.petrolCause", { cause: cause.text });
	if (isDieselOnly(cause)) return t("catalog.dieselCause", { cause: cause.text });
	return cause.text;
}

function isPetrolOnly(restriction: FuelRestriction): boolean {
	return appliesToFuel(restriction, "petrol") && !appliesToFuel(restriction, "diesel");
}

function isDieselOnly(restriction: FuelRestriction): boolean {
	return appliesToFuel(restriction, "diesel") && !appliesToFuel(restriction, "petrol");
}

function getUnexpectedFuelAdvice(): FuelAdvice {
	return {
		causes: [{ text: t("catalog.unexpectedFuel.cause"), cost: "medium" }],
		firstCheck: { text: t("catalog.unexpectedFuel.firstCheck"), cost: "free", minutes: 1 },
	};
}
