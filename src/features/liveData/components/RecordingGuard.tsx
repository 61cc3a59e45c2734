import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { t } from "@/i18n";
import { useIsRecording } from "../hooks/useIsRecording";

/** Asks before the screen closes during a recording. Closing the screen stops and saves it. */
export function RecordingGuard(): ReactNode {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	usePreventRemove(useIsRecording(), ({ data }) => setBlockedAction(data.action));
	if (!blockedAction) return null;

	const closeDialog = (): void => setBlockedAction(null);
	return (
		<Dialog
			icon={CircleDot}
			tone="primary"
			title={t("liveData.recorder.leave.title")}
			message={t("liveData.recorder.leave.message")}
			actions={
				<>
					<Button label={t("liveData.recorder.leave.confirm")} onPress={() => navigation.dispatch(blockedAction)} />
					<Button variant="secondary" label={t("liveData.recorder.leave.cancel")} onPress={closeDialog} />
				</>
			}
			onClose={closeDialog}
		/>
	);
}
