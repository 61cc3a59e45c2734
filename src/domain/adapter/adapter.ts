import { z } from "zod";

const bleAddressSchema = z.object({ transport: z.literal("ble"), bleId: z.string() });
const wifiAddressSchema = z.object({ transport: z.literal("wifi"), host: z.string(), port: z.int() });
const adapterAddressSchema = z.discriminatedUnion("transport", [bleAddressSchema, wifiAddressSchema]);

/** The ELM327 protocol numbers: 1-2 are J1850, 3-5 are K-line and 6-9 are CAN. */
export const protocolSchema = z.enum(["1", "2", "3", "4", "5", "6", "7", "8", "9"]);

export const adapterSchema = z.object({
	id: z.uuid(),
	name: z.string(),
	address: adapterAddressSchema,
	lastVersion: z.string().nullable(),
	lastProtocol: protocolSchema.nullable(),
});

export type Protocol = z.infer<typeof protocolSchema>;
export type AdapterAddress = z.infer<typeof adapterAddressSchema>;
export type Adapter = z.infer<typeof adapterSchema>;
