import type { CarDisplayRow } from "@/domain/carDisplay/carDisplayRows";
import { createEmitter } from "@/lib/emitter";
import type { AutoPlayLibrary, TextListConfig, TextSection } from "@/services/carDisplay/createCarDisplay";

export interface HeadUnitControls {
	/** Either change discards the templates of the previous connection. */
	setHeadUnitConnected(isConnected: boolean): void;
	/** Null while the head unit has no root template. Returns the same array until the template is updated. */
	getHeadUnitRows(): CarDisplayRow[] | null;
}

/** A stand-in for @iternio/react-native-auto-play and the car's screen behind it. It starts disconnected. */
export function createFakeHeadUnit(): { autoPlay: AutoPlayLibrary; controls: HeadUnitControls } {
	const connections = createEmitter();
	const sectionByTemplate = new Map<ListTemplate, TextSection>();
	let isConnected = false;
	let root: { template: ListTemplate; rows: CarDisplayRow[] } | null = null;

	function getSection(template: ListTemplate): TextSection {
		const section = sectionByTemplate.get(template);
		if (!section) throw new Error("Template not found in the current connection");
		return section;
	}

	function displayTemplate(template: ListTemplate): void {
		const { items } = getSection(template);
		root = { template, rows: items.map((item) => ({ title: item.title.text, text: item.detailedText?.text ?? "" })) };
	}

	class ListTemplate {
		constructor({ sections }: TextListConfig) {
			if (!isConnected) throw new Error("Cannot create a template while the head unit is disconnected");
			sectionByTemplate.set(this, sections);
		}

		async setRootTemplate(): Promise<void> {
			displayTemplate(this);
		}

		async updateSections({ items }: TextSection): Promise<void> {
			sectionByTemplate.set(this, { ...getSection(this), items });
			if (root?.template === this) displayTemplate(this);
		}
	}

	return {
		autoPlay: {
			ListTemplate,
			HybridAutoPlay: {
				isConnected: () => isConnected,
				addListener: (_event, listener) => {
					if (isConnected) listener();
					return connections.subscribe(listener);
				},
			},
		},
		controls: {
			setHeadUnitConnected: (isNowConnected) => {
				isConnected = isNowConnected;
				sectionByTemplate.clear();
				root = null;
				if (isConnected) connections.emit();
			},
			getHeadUnitRows: () => root?.rows ?? null,
		},
	};
}
