import { buildPlan, TEST_CASES } from "./runPlan";
import { IS_FULL_RUN } from "./runSize";
import { verifyPlan } from "./verifyPlan";

const QUICK_TEST_CASES = [{ operationName: "codeScan", carName: "two-ecu-29bit" }];
/** A bus search has hundreds of commands, so only one search and one address table are covered. */
const FULL_TEST_CASES = TEST_CASES.filter(
	({ operationName, carName }) => operationName !== "moduleScan" || ["unknown-modules", "diesel"].includes(carName),
);

it.each(IS_FULL_RUN ? FULL_TEST_CASES : QUICK_TEST_CASES)(
	"$operationName on $carName keeps every invariant with a disconnect at each command index",
	async (testCase) => {
		const { commandCount } = await verifyPlan(buildPlan(testCase));

		for (let commandIndex = 0; commandIndex < commandCount; commandIndex++) {
			const faults = [{ kind: "disconnect", commandIndex, durationMs: 4000 }];
			const { faultCount } = await verifyPlan(buildPlan(testCase, { faults }));

			expect(faultCount).toBe(1);
		}
	},
);
