import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/stores/hooks";
import { AdapterPickerSheet } from "./AdapterPickerSheet";
import { IdentitySheet } from "./IdentitySheet";

/** Shows the question that a connecting operation is waiting on, above whichever screen started it. */
export function ConnectionPrompts(): ReactNode {
	const { vehicleAccess } = useAppContext();
	const adapterPrompt = useStore(vehicleAccess.adapterPrompt).prompt;
	const identityPrompt = useStore(vehicleAccess.identityPrompt).prompt;

	if (adapterPrompt)
		return <AdapterPickerSheet onSelect={adapterPrompt.submitAnswer} onClose={adapterPrompt.cancelPrompt} />;
	if (!identityPrompt) return null;
	return (
		<IdentitySheet
			question={identityPrompt.question}
			onSelect={identityPrompt.submitAnswer}
			onClose={identityPrompt.cancelPrompt}
		/>
	);
}
