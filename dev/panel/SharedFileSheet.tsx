import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { RawText } from "@/components/ui/RawText";
import { Footnote } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { RADII, THEMES } from "@/theme/tokens";
import type { SharedFile } from "../services/fakeFileService";

const MAX_PREVIEW_LENGTH = 5000;
const IS_BROWSER = Platform.OS === "web";
const PAGE_STYLE = { height: 560, border: 0, borderRadius: RADII.card, backgroundColor: THEMES.light.colors.card };

/** Stands in for the phone's share sheet. */
export function SharedFileSheet({ file, onClose }: { file: SharedFile; onClose(): void }): ReactNode {
	return (
		<Sheet isFullHeight title="Simulated share sheet" message={file.name} onClose={onClose}>
			{IS_BROWSER && <Button icon={Download} label="Download" onPress={() => downloadFile(file)} />}
			<FilePreview file={file} />
		</Sheet>
	);
}

function FilePreview({ file: { name, content } }: { file: SharedFile }): ReactNode {
	if (IS_BROWSER && name.endsWith(".pdf")) {
		return <iframe title={name} sandbox="" srcDoc={content} style={PAGE_STYLE} />;
	}
	return (
		<>
			{content.length > MAX_PREVIEW_LENGTH && (
				<Footnote>{`The first ${MAX_PREVIEW_LENGTH} of ${content.length} characters.`}</Footnote>
			)}
			<RawText>{content.slice(0, MAX_PREVIEW_LENGTH)}</RawText>
		</>
	);
}

/** A PDF is downloaded as its HTML source, because only a phone prints it. */
function downloadFile({ name, content }: SharedFile): void {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([content]));
	link.download = name.replace(/\.pdf$/, ".html");
	link.click();
	URL.revokeObjectURL(link.href);
}
