import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

const NODE_ARGS = ["--import", "tsx", join(__dirname, "main.ts")];

async function runCli(...args) {
	const { stdout } = await promisify(execFile)(process.execPath, [...NODE_ARGS, ...args]);
	return JSON.parse(stdout);
}

/** Runs a command against `serve --scenario misfire` on a free loopback port. */
async function runAgainstServer(...args) {
	const server = spawn(process.execPath, [...NODE_ARGS, "serve", "--port", "0", "--scenario", "misfire"]);
	try {
		const [line] = await once(createInterface({ input: server.stdout }), "line");
		return await runCli(...args, "--port", String(JSON.parse(line).port));
	} finally {
		server.kill();
	}
}

it("scans the served simulator through the TCP transport", async () => {
	const result = await runAgainstServer("scan");

	expect(result).toMatchObject({ status: "complete", protocol: "6", vinPattern: "5NPDH4AEG", milOn: true });
	expect(result.codes).toContainEqual({ code: "P0301", kind: "stored", urgency: "fixNow" });
});

it("counts live samples from the served simulator", async () => {
	const { sampleCount } = await runAgainstServer("live", "--pids", "0c, 0D", "--duration-seconds", "2");

	expect(sampleCount).toBeGreaterThan(0);
});

it("reads the served simulator's modules", async () => {
	const { status, modules } = await runAgainstServer("modules");

	expect(status).toBe("complete");
	expect(modules[0]).toMatchObject({ system: "abs", address: "7D1", outcome: "read", codes: { length: 2 } });
});

it("names the option that is invalid", async () => {
	await expect(runCli("scan", "--port", "abc")).rejects.toThrow("Expected a port number");
});
