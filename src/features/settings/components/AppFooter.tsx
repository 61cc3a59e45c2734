import type { ReactNode } from "react";
import { Image } from "react-native";
import { APP_ICON, APP_VERSION } from "@/appInfo";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";

export function AppFooter(): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Column accessible gap={4} align="center" style={styles.footer}>
			<Image aria-hidden source={APP_ICON} style={styles.icon} />
			<Text variant="subheading">{t("settings.footer.appName")}</Text>
			<Text variant="label" color="textTertiary">
				{t("settings.footer.version", { version: APP_VERSION })}
			</Text>
			<Text variant="caption" color="textTertiary" align="center">
				{t("settings.footer.tagline")}
			</Text>
		</Column>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	footer: { paddingTop: 24, paddingBottom: 12 },
	icon: {
		width: 64,
		height: 64,
		marginBottom: 8,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.outline,
	},
}));
