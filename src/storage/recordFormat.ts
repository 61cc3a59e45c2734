import { z } from "zod";

/** The version of the stored record schemas. docs/privacy-and-storage.md says how to change it. */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), record: z.unknown() });

/** Validates `record` first, so that nothing is written that could not be read. */
export function serializeRecord<Item>(record: Item, schema: z.ZodType<Item>): string {
	return JSON.stringify({ version: FORMAT_VERSION, record: schema.parse(record) });
}

/** Every stored or restored record passes through here. Throws unless `envelope` holds a valid record of this format. */
export function unwrapRecord<Item>(envelope: unknown, schema: z.ZodType<Item>): Item {
	return schema.parse(envelopeSchema.parse(envelope).record);
}

/** Returns null when `text` is not JSON, has another format version or does not match `schema`. */
export function parseRecord<Item>(text: string, schema: z.ZodType<Item>): Item | null {
	try {
		return unwrapRecord(JSON.parse(text), schema);
	} catch {
		return null;
	}
}
