import { t } from "@/i18n";
import type { Advice, Component, Condition, FailureMode } from "./catalogSchema";
import { type RatedUrgency, ratedUrgencySchema } from "./codeInfo";

const PLUG_CHECK_MINUTES = 10;

/** Returns the advice for `component` failing in `failureMode`. A refinement for the pair takes precedence. */
export function composeAdvice(component: Component, failureMode: FailureMode): Advice {
	const refinement = findRefinement(component, failureMode);
	return {
		symptoms: refinement?.symptoms ?? failureMode.symptoms ?? component.symptoms,
		urgency: composeUrgency(component, failureMode),
		causes: refinement?.causes ?? composeCauses(component, failureMode),
		firstChecks: refinement?.firstChecks ?? composeFirstChecks(component, failureMode),
	};
}

/** Returns `condition` with the fields that it omits taken from `base`. */
export function inheritAdvice(condition: Condition, base: Component | Condition): Condition & Advice {
	const { symptoms = base.symptoms, causes = base.causes, firstChecks = base.firstChecks } = condition;
	if (!symptoms || !causes || !firstChecks) {
		throw new Error(`Condition id="${condition.id}" lacks symptoms, causes or firstChecks`);
	}
	return { ...condition, symptoms, causes, firstChecks, fuels: condition.fuels ?? base.fuels };
}

export function composeUrgency(component: Component, failureMode: FailureMode): RatedUrgency {
	const { minimumUrgency = "monitor" } = failureMode;
	const mostUrgentFirst = ratedUrgencySchema.options;
	const isBelowMinimum = mostUrgentFirst.indexOf(component.urgency) > mostUrgentFirst.indexOf(minimumUrgency);
	return findRefinement(component, failureMode)?.urgency ?? (isBelowMinimum ? minimumUrgency : component.urgency);
}

function findRefinement({ refinements }: Component, { id }: FailureMode): Partial<Advice> | undefined {
	return refinements?.find(({ failureModes }) => failureModes.includes(id));
}

function composeCauses(component: Component, { causes, sealedCauses = causes }: FailureMode): Advice["causes"] {
	return (component.isSealed ? sealedCauses : causes).flatMap((cause) => {
		if (cause === "component") return component.causes;
		if (cause === "part") return component.causes.filter(({ isPart }) => isPart);
		return cause;
	});
}

function composeFirstChecks(component: Component, failureMode: FailureMode): Advice["firstChecks"] {
	const wiringChecks = failureMode.isWiringFault ? listWiringChecks(component) : [];
	if (wiringChecks.length > 0) return wiringChecks;

	const checks = failureMode.firstChecks ?? component.firstChecks;
	if (!checks) {
		throw new Error(`Component id="${component.id}" needs firstChecks for failure mode id="${failureMode.id}"`);
	}
	return checks.map((check) => ({ ...check, text: check.text.replace("{name}", component.name) }));
}

function listWiringChecks({ name, location, firstChecks = [] }: Component): Advice["firstChecks"] {
	if (!location) return firstChecks.filter(({ isMechanical }) => !isMechanical);
	return [{ text: t("catalog.plugCheck", { name, location }), cost: "free", minutes: PLUG_CHECK_MINUTES }];
}
