import { generatePlan } from "./runPlan";
import { IS_FULL_RUN } from "./runSize";
import { verifyPlan } from "./verifyPlan";

const SEEDS = Array.from({ length: IS_FULL_RUN ? 10_000 : 15 }, (_, index) => index);

const commandCountByPlan = new Map();

async function countCommands(plan) {
	const key = JSON.stringify(plan);
	if (!commandCountByPlan.has(key)) commandCountByPlan.set(key, (await verifyPlan(plan)).commandCount);
	return commandCountByPlan.get(key);
}

// To replay one: npm run test:faults -- -t "seed=4711 keeps"
it.each(SEEDS)("the run with seed=%i keeps every invariant", async (seed) => {
	const plan = await generatePlan(seed, countCommands);

	await verifyPlan(plan);
});
