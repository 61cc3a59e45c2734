import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import PencilOff from "lucide-react-native/icons/pencil-off";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { t } from "@/i18n";

/** Asks before the screen closes with unsaved changes, whichever way the user leaves. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
	if (!blockedAction) return null;

	return (
		<ConfirmDialog
			icon={PencilOff}
			title={t("vehicle.discard.title")}
			message={t("vehicle.discard.message")}
			confirmLabel={t("vehicle.discard.confirm")}
			cancelLabel={t("vehicle.discard.cancel")}
			onConfirm={() => navigation.dispatch(blockedAction)}
			onCancel={() => setBlockedAction(null)}
		/>
	);
}
