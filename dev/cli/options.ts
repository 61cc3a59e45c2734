import { parseArgs } from "node:util";
import { z } from "zod";

export const portSchema = z.coerce.number("Expected a port number").int().min(0).max(65_535);

/** Reads one `--name value` option for each key of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(args: string[], schema: Schema): z.output<Schema> {
	const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, { type: "string" as const }]));
	const result = schema.safeParse(parseArgs({ args, options }).values);
	if (!result.success) throw new Error(z.prettifyError(result.error));
	return result.data;
}
