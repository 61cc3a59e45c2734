import { type ReactNode, useEffect } from "react";
import { Footnote, Section } from "@/components/ui/Section";
import { HeadUnitPreview } from "@/features/carDisplay/components/HeadUnitPreview";
import type { FakeControls } from "../services/createFakeServices";
import { usePolledValue } from "./usePolledValue";

/** Connects the fake head unit while it is mounted. */
export function DisplayTab({ controls }: { controls: FakeControls }): ReactNode {
	const rows = usePolledValue(controls.getHeadUnitRows);

	useEffect(() => {
		controls.setHeadUnitConnected(true);
		return () => controls.setHeadUnitConnected(false);
	}, [controls]);

	return (
		<Section label="CarPlay and Android Auto">
			{rows && <HeadUnitPreview rows={rows} />}
			<Footnote>This is the list that the app sent to a simulated car screen. A real car uses its own style.</Footnote>
		</Section>
	);
}
