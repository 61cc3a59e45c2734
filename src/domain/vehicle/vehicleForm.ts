import { z } from "zod";
import type { DeviceLocale } from "@/domain/settings/deviceLocale";
import { t } from "@/i18n";
import { normalizeMake } from "./makes";
import { type Fuel, type Vehicle, vehicleSchema } from "./vehicle";

export const MAX_TEXT_LENGTH = 40;

const FIRST_MODEL_YEAR = 1996;
const FIRST_EU_MODEL_YEAR: Record<Fuel, number> = {
	petrol: 2001,
	hybrid: 2001,
	diesel: 2004,
	electric: FIRST_MODEL_YEAR,
};

/** The EU, and the countries whose cars were built to its type-approval rules. */
const EU_REGION_CODES =
	"AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK".split(" ");

type VehicleDetails = Omit<Vehicle, "id" | "createdAt">;
export type VehicleFormValues = Omit<VehicleDetails, "year"> & { year: string };

export const vehicleFormSchema: z.ZodType<VehicleDetails, VehicleFormValues> = vehicleSchema
	.omit({ id: true, createdAt: true })
	.extend({
		nickname: z.string().trim(),
		year: z.string().trim(),
		make: z.string().trim().min(1, t("vehicle.error.makeRequired")),
		model: z.string().trim().min(1, t("vehicle.error.modelRequired")),
		engine: z.string().trim(),
	})
	.superRefine((values, context) => {
		const message = getYearError(values);
		if (message) context.addIssue({ code: "custom", path: ["year"], message });
	})
	.transform((values) => ({ ...values, year: Number(values.year), make: normalizeMake(values.make) }));

function getYearError({ year: yearText, fuel, region }: VehicleFormValues): string | null {
	if (!/^\d{4}$/.test(yearText)) return t("vehicle.error.yearFormat");
	const year = Number(yearText);
	const lastYear = new Date().getFullYear() + 1;
	if (year > lastYear) return t("vehicle.error.yearTooNew", { lastYear });
	if (year < FIRST_MODEL_YEAR) return t("vehicle.error.yearTooOld", { firstYear: FIRST_MODEL_YEAR });
	if (region === "eu" && year < FIRST_EU_MODEL_YEAR[fuel]) {
		return t("vehicle.error.yearTooOldForEu", {
			fuel: t(`vehicle.fuel.${fuel}`).toLowerCase(),
			firstYear: FIRST_EU_MODEL_YEAR[fuel],
		});
	}
	return null;
}

export function getInitialFormValues(vehicle: Vehicle | null, { regionCode }: DeviceLocale): VehicleFormValues {
	if (vehicle) return { ...vehicle, year: String(vehicle.year) };
	return {
		nickname: "",
		year: "",
		make: "",
		model: "",
		engine: "",
		fuel: "petrol",
		region: regionCode && EU_REGION_CODES.includes(regionCode) ? "eu" : "other",
		inspectionRules: regionCode === "US" ? "usFederal" : "general",
		paintColor: "blue",
		vinPattern: null,
	};
}
