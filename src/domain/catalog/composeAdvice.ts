import { t } from "@/i18n";
import type { Advice, Component, FailureMode } from "./catalogSchema";
import { type RatedUrgency, ratedUrgencySchema } from "./codeInfo";

const PLUG_CHECK_MINUTES = 10;

/** Returns the advice for `component` failing in `failureMode`. A refinement for the pair takes precedence. */
export function composeAdvice(component: Component, failureMode: FailureMode): Advice {
	const refinement = component.refinements?.find(({ failureModes }) => failureModes.includes(failureMode.id));
	return {
		symptoms: refinement?.symptoms ?? failureMode.symptoms ?? component.symptoms,
		urgency: refinement?.urgency ?? composeUrgency(component, failureMode),
		causes: refinement?.causes ?? composeCauses(component, failureMode),
		firstChecks: refinement?.firstChecks ?? composeFirstChecks(component, failureMode),
	};
}

function composeUrgency({ urgency }: Component, { minimumUrgency = "monitor" }: FailureMode): RatedUrgency {
	const mostUrgentFirst = ratedUrgencySchema.options;
	return mostUrgentFirst.indexOf(minimumUrgency) < mostUrgentFirst.indexOf(urgency) ? minimumUrgency : urgency;
}

function composeCauses(component: Component, { causes, sealedCauses = causes }: FailureMode): Advice["causes"] {
	return (component.isSealed ? sealedCauses : causes).flatMap((cause) => {
		if (cause === "component") return component.causes;
		if (cause === "part") return component.causes.filter(({ isPart }) => isPart);
		return cause;
	});
}

function composeFirstChecks(
	{ id, name, location, firstChecks }: Component,
	failureMode: FailureMode,
): Advice["firstChecks"] {
	if (failureMode.firstChecks) {
		return failureMode.firstChecks.map((check) => ({ ...check, text: check.text.replace("{name}", name) }));
	}
	if (failureMode.isWiringFault && location) {
		return [{ text: t("catalog.plugCheck", { name, location }), cost: "free", minutes: PLUG_CHECK_MINUTES }];
	}
	if (!firstChecks) throw new Error(`Component id="${id}" needs firstChecks for failure mode id="${failureMode.id}"`);
	return firstChecks;
}
