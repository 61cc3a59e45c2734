import { z } from "zod";
import { LATENCY_PROFILES } from "../simulator/link/latency";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";
import { createSimulator } from "../simulator/simulator";
import { startSimulatorServer } from "../simulator/tcpServer";
import { parseOptions, portSchema } from "./options";

const optionsSchema = z.object({
	port: portSchema,
	scenario: z.enum(Object.keys(SCENARIOS) as ScenarioName[]),
	"latency-profile": z.enum(LATENCY_PROFILES).default("none"),
});

/** Prints the port once the simulator is listening on it. `--port 0` selects a free port. */
export async function runServeCommand(args: string[]): Promise<void> {
	const { port, scenario, "latency-profile": latencyProfile } = parseOptions(args, optionsSchema);
	const simulator = createSimulator({ scenario: SCENARIOS[scenario], latencyProfile });
	const server = await startSimulatorServer({ port, simulator });
	console.log(JSON.stringify({ port: server.port, scenario, latencyProfile }));
}
