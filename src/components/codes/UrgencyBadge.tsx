import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import type { Urgency } from "@/domain/codes/urgency";
import { t } from "@/i18n";
import { URGENCY_APPEARANCE } from "./urgencyAppearance";

export function UrgencyBadge({ urgency }: { urgency: Urgency }): ReactNode {
	return <Badge {...URGENCY_APPEARANCE[urgency]} label={t(`urgency.name.${urgency}`)} />;
}
