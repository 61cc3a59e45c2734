import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { LAYOUT } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Input } from "./Input";
import { Touchable } from "./Touchable";

interface SearchInputProps {
	/** The placeholder, which screen readers also use as the label. */
	label: string;
	query: string;
	onChangeQuery(query: string): void;
}

export function SearchInput({ label, query, onChangeQuery }: SearchInputProps): ReactNode {
	return (
		<Input
			role="searchbox"
			aria-label={label}
			placeholder={label}
			value={query}
			autoCapitalize="none"
			enterKeyHint="search"
			onChangeText={onChangeQuery}
			leading={<Icon icon={Search} color="textTertiary" />}
			trailing={
				query !== "" && (
					<Touchable style={styles.clearButton} aria-label={t("common.clearSearch")} onPress={() => onChangeQuery("")}>
						<Icon icon={CircleX} color="textTertiary" />
					</Touchable>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	clearButton: {
		width: LAYOUT.minTouchTarget,
		height: LAYOUT.minTouchTarget,
		alignItems: "center",
		justifyContent: "center",
		marginRight: -12,
	},
});
