import Engine from "lucide-react-native/icons/engine";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Music from "lucide-react-native/icons/music";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type CarDisplayRow, PHRASE_SEPARATOR } from "@/domain/carDisplay/carDisplayRows";
import { t } from "@/i18n";
import { RADII, THEMES, TONE_COLORS } from "@/theme/tokens";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { ThemeProvider } from "@/theme/useTheme";

/** A car's screen showing `rows`. It is dark in both themes. */
export function HeadUnitPreview({ rows }: { rows: CarDisplayRow[] }): ReactNode {
	const isNarrow = useIsNarrowLayout();
	return (
		<ThemeProvider value={THEMES.dark}>
			<Row role="group" aria-label={t("carDisplay.previewLabel")} gap={0} align="stretch" style={styles.bezel}>
				{!isNarrow && <AppDock />}
				<View style={styles.list}>
					<Text variant="subheading" style={styles.title}>
						{t("carDisplay.appName")}
					</Text>
					{rows.map((row) => (
						<PreviewRow key={row.title} {...row} />
					))}
				</View>
			</Row>
		</ThemeProvider>
	);
}

function PreviewRow({ title, text, headlineKind }: CarDisplayRow): ReactNode {
	const [answer, ...details] = text.split(PHRASE_SEPARATOR);
	const appearance = headlineKind && URGENCY_APPEARANCE[headlineKind];
	const color = appearance ? TONE_COLORS[appearance.tone].foreground : "textPrimary";
	return (
		<Column accessible gap={1} style={styles.row}>
			<Text variant="label" color="textTertiary">
				{title}
			</Text>
			<Row gap={6}>
				{appearance && <Icon icon={appearance.icon} color={color} size={17} />}
				<Text variant="row" color={color}>
					{answer}
				</Text>
			</Row>
			{details.length > 0 && (
				<Text variant="caption" color="textSecondary">
					{details.join(PHRASE_SEPARATOR)}
				</Text>
			)}
		</Column>
	);
}

function AppDock(): ReactNode {
	return (
		<Column aria-hidden align="center" justify="space-between" style={styles.dock}>
			<Column gap={20} align="center">
				<View style={styles.activeApp}>
					<Icon icon={Engine} color="textOnFill" size={17} />
				</View>
				<Icon icon={Navigation} color="textTertiary" size={17} />
				<Icon icon={Music} color="textTertiary" size={17} />
			</Column>
			<Icon icon={LayoutGrid} color="textTertiary" size={17} />
		</Column>
	);
}

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
	bezel: {
		padding: 6,
		borderRadius: RADII.raisedCard,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: THEMES.light.colors.textPrimary,
		boxShadow: THEMES.light.shadows.raised,
	},
	dock: { paddingLeft: 2, paddingRight: 8, paddingVertical: 8 },
	activeApp: { padding: 6, borderRadius: 9, backgroundColor: colors.primaryFill },
	list: { flex: 1, paddingHorizontal: 14, borderRadius: RADII.control, backgroundColor: colors.card },
	title: { paddingVertical: 11 },
	row: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.outline },
});
