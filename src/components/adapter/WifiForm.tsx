import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { InputField } from "@/components/ui/Input";
import { Footnote } from "@/components/ui/Section";
import type { AdapterAddress } from "@/domain/adapter/adapter";
import { DEFAULT_WIFI_FORM, wifiFormSchema } from "@/domain/adapter/wifiForm";
import { t } from "@/i18n";
import { getFormErrors } from "@/lib/formErrors";

interface WifiFormProps {
	previousAddress: AdapterAddress | undefined;
	onSubmit(address: AdapterAddress): void;
}

export function WifiForm({ previousAddress, onSubmit }: WifiFormProps): ReactNode {
	const [values, setValues] = useState(
		previousAddress?.transport === "wifi"
			? { host: previousAddress.host, port: String(previousAddress.port) }
			: DEFAULT_WIFI_FORM,
	);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const validation = wifiFormSchema.safeParse(values);
	const errors = getFormErrors(hasSubmitted ? validation.error : undefined);

	function submitForm(): void {
		setHasSubmitted(true);
		if (!validation.success) return;
		Keyboard.dismiss();
		onSubmit({ transport: "wifi", ...validation.data });
	}

	return (
		<>
			<Footnote>{t("connection.wifi.hint")}</Footnote>
			<Row align="flex-start" gap={10}>
				<Column flex={5}>
					<InputField
						label={t("connection.wifi.host")}
						value={values.host}
						error={errors.host}
						inputMode="url"
						autoCapitalize="none"
						onChangeText={(host) => setValues({ ...values, host })}
					/>
				</Column>
				<Column flex={3}>
					<InputField
						label={t("connection.wifi.port")}
						value={values.port}
						error={errors.port}
						inputMode="numeric"
						onChangeText={(port) => setValues({ ...values, port })}
					/>
				</Column>
			</Row>
			<Button label={t("connection.wifi.connect")} onPress={submitForm} />
		</>
	);
}
