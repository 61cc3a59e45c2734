import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { RADII } from "@/theme/tokens";
import { getMaxFontScale, TEXT_STYLES } from "@/theme/typography";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/useTheme";
import { Field, type FieldProps } from "./Field";

interface InputProps extends Omit<TextInputProps, "style"> {
	ref?: Ref<TextInput>;
	isInvalid?: boolean;
	leading?: ReactNode;
	trailing?: ReactNode;
}

export function Input({ isInvalid, leading, trailing, onFocus, onBlur, ...props }: InputProps): ReactNode {
	const { colors, colorScheme } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
			{leading}
			<TextInput
				style={styles.input}
				autoCorrect={false}
				keyboardAppearance={colorScheme}
				maxFontSizeMultiplier={getMaxFontScale("row")}
				placeholderTextColor={colors.textTertiary}
				cursorColor={colors.primary}
				onFocus={(event) => {
					setIsFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				{...props}
			/>
			{trailing}
		</View>
	);
}

export function InputField({ label, hint, error, ...inputProps }: FieldProps & InputProps): ReactNode {
	return (
		<Field label={label} hint={hint} error={error}>
			<Input aria-label={label} accessibilityHint={error ?? hint} isInvalid={error !== undefined} {...inputProps} />
		</Field>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 15,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.danger },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		padding: 0,
		color: colors.textPrimary,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: TEXT_STYLES.row.fontSize,
		// The frame shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
