import { z } from "zod";

export const fuelSchema = z.enum(["petrol", "diesel", "hybrid", "electric"]);
export const regionSchema = z.enum(["eu", "other"]);
export const inspectionRulesSchema = z.enum(["general", "usFederal", "california"]);
export const paintColorSchema = z.enum([
	"blue",
	"red",
	"green",
	"yellow",
	"orange",
	"white",
	"silver",
	"grey",
	"black",
	"brown",
]);

/** Characters 1-8 and 10 of a VIN, which identify the model and year but not the individual car. */
export const vinPatternSchema = z.string().regex(/^[A-Z0-9]{9}$/);

export const vehicleSchema = z.object({
	id: z.uuid(),
	/** Empty when the user gave none. */
	nickname: z.string(),
	year: z.int(),
	make: z.string(),
	model: z.string(),
	engine: z.string(),
	fuel: fuelSchema,
	region: regionSchema,
	/** Applies only when `region` is "other". */
	inspectionRules: inspectionRulesSchema,
	paintColor: paintColorSchema,
	vinPattern: vinPatternSchema.nullable(),
	createdAt: z.iso.datetime(),
});

export type Fuel = z.infer<typeof fuelSchema>;
export type Region = z.infer<typeof regionSchema>;
export type InspectionRules = z.infer<typeof inspectionRulesSchema>;
export type PaintColor = z.infer<typeof paintColorSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

export function getVehicleName(vehicle: Vehicle): string {
	return vehicle.nickname || vehicle.model;
}

/** Returns year, make and model, such as "2016 Hyundai Elantra". */
export function formatVehicleModel(vehicle: Vehicle): string {
	return `${vehicle.year} ${vehicle.make} ${vehicle.model}`;
}
