import { showToast } from "@/components/ui/ToastHost";
import { t } from "@/i18n";
import type { FileService } from "@/services/files/fileService";
import { useAppContext } from "@/stores/hooks";

function showShareFailure(): void {
	showToast("error", t("errors.shareFailed"));
}

/** The share sheet and clipboard. These functions never reject: they report the outcome in a toast. */
export function useSharing(): Pick<FileService, "shareTextFile" | "sharePdf" | "copyText"> {
	const { files } = useAppContext().services;
	return {
		shareTextFile: (file) => files.shareTextFile(file).catch(showShareFailure),
		sharePdf: (document) => files.sharePdf(document).catch(showShareFailure),
		copyText: (text) =>
			files.copyText(text).then(
				() => showToast("success", t("common.copied")),
				() => showToast("error", t("errors.copyFailed")),
			),
	};
}
