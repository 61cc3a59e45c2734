import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FADE_ENTRANCE } from "@/theme/motion";
import { LAYOUT } from "@/theme/tokens";

export function QuestionRow({ question, answer }: { question: string; answer: string }): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<>
			<Touchable aria-expanded={isExpanded} style={styles.question} onPress={() => setIsExpanded(!isExpanded)}>
				<Text variant="row">{question}</Text>
				<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textTertiary" size={18} />
			</Touchable>
			{isExpanded && (
				<Animated.View entering={FADE_ENTRANCE} style={styles.answer}>
					<Text color="textSecondary">{answer}</Text>
				</Animated.View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	question: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: LAYOUT.gap,
		paddingVertical: LAYOUT.cardPadding,
	},
	answer: { marginTop: -6, paddingBottom: LAYOUT.cardPadding },
});
