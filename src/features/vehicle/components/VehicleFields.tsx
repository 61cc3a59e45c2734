import { type ComponentProps, type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { InputField } from "@/components/ui/Input";
import { SegmentedField } from "@/components/ui/SegmentedControl";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { suggestMakes } from "@/domain/vehicle/makeSuggestions";
import { fuelSchema, inspectionRulesSchema, regionSchema } from "@/domain/vehicle/vehicle";
import { MAX_TEXT_LENGTH, type VehicleFormValues } from "@/domain/vehicle/vehicleForm";
import { t } from "@/i18n";
import type { FormErrors } from "@/lib/formErrors";
import { PaintColorPicker } from "./PaintColorPicker";

type TextFieldName = "year" | "make" | "model" | "engine" | "nickname";

interface VehicleFieldsProps {
	values: VehicleFormValues;
	errors: FormErrors<VehicleFormValues>;
	onChange(changes: Partial<VehicleFormValues>): void;
}

export function VehicleFields({ values, errors, onChange }: VehicleFieldsProps): ReactNode {
	const modelInputRef = useRef<TextInput>(null);
	const makeSuggestions = suggestMakes(values.make);

	function getTextFieldProps(name: TextFieldName): ComponentProps<typeof InputField> {
		return {
			label: t(`vehicle.${name}.label`),
			placeholder: t(`vehicle.${name}.placeholder`),
			value: values[name],
			error: errors[name],
			maxLength: MAX_TEXT_LENGTH,
			autoCapitalize: "words",
			onChangeText: (text) => onChange({ [name]: text }),
		};
	}

	function submitMake(make: string): void {
		onChange({ make });
		modelInputRef.current?.focus();
	}

	return (
		<>
			<VehicleIllustration paintColor={values.paintColor} maxWidth={230} />
			<PaintColorPicker value={values.paintColor} onChange={(paintColor) => onChange({ paintColor })} />
			<InputField {...getTextFieldProps("year")} inputMode="numeric" hint={t("vehicle.year.hint")} />
			<InputField
				{...getTextFieldProps("make")}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => submitMake(values.make)}
			/>
			{makeSuggestions.length > 0 && (
				<ChipScroller>
					{makeSuggestions.map((make) => (
						<Chip key={make} label={make} onPress={() => submitMake(make)} />
					))}
				</ChipScroller>
			)}
			<InputField {...getTextFieldProps("model")} ref={modelInputRef} />
			<SegmentedField
				label={t("vehicle.fuel.label")}
				hint={values.fuel === "electric" ? t("vehicle.fuel.electricHint") : undefined}
				options={fuelSchema.options.map((value) => ({ value, label: t(`vehicle.fuel.${value}`) }))}
				value={values.fuel}
				onChange={(fuel) => onChange({ fuel })}
			/>
			<SegmentedField
				label={t("vehicle.region.label")}
				hint={t("vehicle.region.hint")}
				options={regionSchema.options.map((value) => ({ value, label: t(`vehicle.region.${value}`) }))}
				value={values.region}
				onChange={(region) => onChange({ region })}
			/>
			{values.region === "other" && (
				<SegmentedField
					label={t("vehicle.inspectionRules.label")}
					hint={t(`vehicle.inspectionRules.hint.${values.inspectionRules}`)}
					options={inspectionRulesSchema.options.map((value) => ({
						value,
						label: t(`vehicle.inspectionRules.${value}`),
					}))}
					value={values.inspectionRules}
					onChange={(inspectionRules) => onChange({ inspectionRules })}
				/>
			)}
			<InputField {...getTextFieldProps("engine")} />
			<InputField {...getTextFieldProps("nickname")} />
		</>
	);
}
