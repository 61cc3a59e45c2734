import type { ReactNode } from "react";
import { Sheet } from "@/components/ui/Sheet";
import type { Adapter } from "@/domain/adapter/adapter";
import { t } from "@/i18n";
import { AdapterPicker } from "./AdapterPicker";

interface AdapterPickerSheetProps {
	onSelect(adapter: Adapter): void;
	onClose(): void;
}

export function AdapterPickerSheet({ onSelect, onClose }: AdapterPickerSheetProps): ReactNode {
	return (
		<Sheet isFullHeight title={t("connection.chooseAdapter")} onClose={onClose}>
			<AdapterPicker onSelect={onSelect} />
		</Sheet>
	);
}
