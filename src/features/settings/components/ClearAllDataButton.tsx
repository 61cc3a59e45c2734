import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { showToast } from "@/components/ui/ToastHost";
import { t } from "@/i18n";
import { clearAllData } from "@/stores/clearAllData";
import { useAppContext } from "@/stores/hooks";

export function ClearAllDataButton(): ReactNode {
	const context = useAppContext();
	const [isConfirming, setIsConfirming] = useState(false);

	function confirmClear(): void {
		setIsConfirming(false);
		if (clearAllData(context)) showToast("success", t("settings.clearAll.done"));
		else showToast("error", t("settings.clearAll.filesRemain"));
	}

	return (
		<>
			<Button
				variant="destructiveText"
				icon={Trash}
				label={t("settings.clearAll.action")}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmDialog
					icon={Trash}
					title={t("settings.clearAll.title")}
					message={t("settings.clearAll.message")}
					confirmLabel={t("settings.clearAll.confirm")}
					onConfirm={confirmClear}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
