import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { RoundButton } from "@/components/ui/RoundButton";
import { describeLineCount } from "@/domain/adapterLog/logText";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";

export function ClearLogButton({ lineCount }: { lineCount: number }): ReactNode {
	const { adapterLog } = useAppContext();
	const [isConfirming, setIsConfirming] = useState(false);

	function clearLog(): void {
		setIsConfirming(false);
		adapterLog.clearLog();
	}

	return (
		<>
			<RoundButton icon={Trash} label={t("adapterLog.clear.action")} onPress={() => setIsConfirming(true)} />
			{isConfirming && (
				<ConfirmDialog
					icon={Trash}
					title={t("adapterLog.clear.title")}
					message={t("adapterLog.clear.message", { lines: describeLineCount(lineCount) })}
					confirmLabel={t("adapterLog.clear.confirm")}
					onConfirm={clearLog}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
