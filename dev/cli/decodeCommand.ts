import { createInterface } from "node:readline";
import { z } from "zod";
import { decodeExchange, type Exchange, exchangeSchema } from "./decodeExchange";
import { parseOptions } from "./options";

/** Prints one JSON line for each recorded exchange on stdin. */
export async function runDecodeCommand(args: string[]): Promise<void> {
	parseOptions(args, z.object({}));
	for await (const line of createInterface({ input: process.stdin })) {
		if (line.trim() !== "") console.log(JSON.stringify(decodeLine(line.trim())));
	}
}

function decodeLine(line: string): object {
	let exchange: Exchange;
	try {
		exchange = exchangeSchema.parse(JSON.parse(line));
	} catch (error) {
		return { error: "invalidInput", message: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
	}
	return decodeExchange(exchange);
}
