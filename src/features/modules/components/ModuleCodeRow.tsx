import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TONE_BY_CODE_STATUS } from "@/components/modules/moduleAppearance";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { ModuleCode } from "@/domain/modules/moduleScan";
import { formatModuleCode } from "@/domain/modules/moduleText";
import { t } from "@/i18n";

/** A code as reported, with its status. */
export function ModuleCodeRow({ code, caption }: { code: ModuleCode; caption?: string }): ReactNode {
	return (
		<Column accessible gap={4} style={styles.row}>
			<Row wrap gap={6} justify="space-between">
				<Text selectable variant="mono">
					{formatModuleCode(code)}
				</Text>
				<Badge tone={TONE_BY_CODE_STATUS[code.status]} label={t(`modules.status.${code.status}.name`)} />
			</Row>
			{caption ? (
				<Text variant="caption" color="textTertiary">
					{caption}
				</Text>
			) : null}
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
});
