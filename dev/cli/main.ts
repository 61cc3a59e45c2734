import { runDecodeCommand } from "./decodeCommand";
import { runLiveCommand } from "./liveCommand";
import { runLookupCommand } from "./lookupCommand";
import { runModulesCommand } from "./modulesCommand";
import { runRestoreCommand } from "./restoreCommand";
import { runScanCommand } from "./scanCommand";
import { runServeCommand } from "./serveCommand";

const COMMANDS = [
	{ name: "serve", usage: "--port N --scenario NAME [--latency-profile none|ble30|ble15|wifi]", run: runServeCommand },
	{ name: "scan", usage: "--port N [--host HOST]", run: runScanCommand },
	{ name: "live", usage: "--port N [--host HOST] --pids 0C,0D --duration-seconds S", run: runLiveCommand },
	{ name: "modules", usage: "--port N [--host HOST] [--make M]", run: runModulesCommand },
	{ name: "lookup", usage: "[--make M] [--model M] [--year Y] [--fuel F] < codes.txt", run: runLookupCommand },
	{ name: "decode", usage: "< exchanges.jsonl", run: runDecodeCommand },
	{ name: "restore", usage: "--file PATH", run: runRestoreCommand },
];

async function runCli([name, ...args]: string[]): Promise<void> {
	const command = COMMANDS.find((candidate) => candidate.name === name);
	if (command) return command.run(args);
	const usageLines = COMMANDS.map((candidate) => `  ${candidate.name} ${candidate.usage}`);
	throw new Error(["Usage: npm run --silent cli -- <command>", ...usageLines].join("\n"));
}

runCli(process.argv.slice(2)).catch((error: unknown) => {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
});
