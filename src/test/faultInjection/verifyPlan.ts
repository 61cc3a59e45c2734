import { executePlan } from "./executePlan";
import * as busInvariants from "./invariants/busInvariants";
import * as codeInvariants from "./invariants/codeInvariants";
import * as moduleInvariants from "./invariants/moduleInvariants";
import * as storageInvariants from "./invariants/storageInvariants";
import * as storeInvariants from "./invariants/storeInvariants";

/** Every export of invariants/. `waitUntil` detects a hang, and Jest fails a test on an unhandled rejection. */
const INVARIANTS = {
	...storeInvariants,
	...busInvariants,
	...codeInvariants,
	...moduleInvariants,
	...storageInvariants,
};

/** Executes `plan` and resolves with the run. Rejects with the name of the first violated invariant and the plan. */
export async function verifyPlan(plan) {
	let stepName = executePlan.name;
	try {
		const run = await executePlan(plan);
		for (const [name, assertInvariant] of Object.entries(INVARIANTS)) {
			stepName = name;
			assertInvariant(run);
		}
		return run;
	} catch (error) {
		throw new Error(`${stepName} failed for plan=${JSON.stringify(plan)}`, { cause: error });
	}
}
