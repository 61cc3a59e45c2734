import { formatHex } from "../bytes";
import { connectTerminal } from "../terminal.test.support";
import { SCENARIOS } from "./scenarios";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(Object.entries(SCENARIOS))("%s answers every PID that it lists", (_, scenario) => {
	const { sendCommands } = connectTerminal({ ...scenario, isIgnitionOn: true, adapterDefects: {} });
	const pids = scenario.ecus.flatMap((ecu) => ecu.supportedPids).map((pid) => formatHex(pid, 2));

	const unansweredPids = pids.filter((pid) => !sendCommands(`01${pid}`).includes(`41 ${pid} `));

	expect(unansweredPids).toEqual([]);
});

it("gives each scenario its own adapter name", () => {
	const names = Object.values(SCENARIOS).map(({ adapterName }) => adapterName);

	expect([...new Set(names)]).toEqual(names);
});

it("gives each car its own VIN prefix", () => {
	const prefixes = Object.values(SCENARIOS).flatMap(({ vin }) => vin?.slice(0, 8) ?? []);

	expect([...new Set(prefixes)]).toEqual(prefixes);
});
