import type { FailedProbe, ModuleExchange, ModuleReading, ModuleResult } from "@/domain/modules/moduleScan";

/** Collects the reading of one scan. */
export interface ReadingRecorder {
	getReading(): ModuleReading;
	/** True when a module sends or receives on `canId`. */
	isIdInUse(canId: string): boolean;
	recordExchange(exchange: ModuleExchange): void;
	recordModule(module: ModuleResult): void;
	recordFailedProbe(probe: FailedProbe): void;
	recordSearchedId(requestId: string): void;
	/** Call it when the car has just responded. Until then, silence at an address may mean that the ignition is off. */
	commitSearchedIds(): void;
}

/** `onModule` receives the reading after each module. */
export function createReadingRecorder(
	initialReading: ModuleReading,
	onModule?: (reading: ModuleReading) => void,
): ReadingRecorder {
	const modulesByRequestId = new Map(initialReading.modules.map((module) => [module.requestId, module]));
	const exchanges: ModuleExchange[] = [];
	const failedProbes: FailedProbe[] = [];
	const searchedIds = new Set<string>();
	let { search } = initialReading;

	function getReading(): ModuleReading {
		const modules = [...modulesByRequestId.values()];
		return { ...initialReading, search, modules, failedProbes: [...failedProbes], exchanges: [...exchanges] };
	}

	return {
		getReading,
		isIdInUse: (canId) =>
			[...modulesByRequestId.values()].some(({ requestId, responseId }) => canId === requestId || canId === responseId),
		recordExchange: (exchange) => exchanges.push(exchange),
		recordModule: (module) => {
			modulesByRequestId.set(module.requestId, module);
			onModule?.(getReading());
		},
		recordFailedProbe: (probe) => failedProbes.push(probe),
		recordSearchedId: (requestId) => searchedIds.add(requestId),
		commitSearchedIds: () => {
			if (search.state !== "partial") return;
			const remainingRequestIds = search.remainingRequestIds.filter((requestId) => !searchedIds.has(requestId));
			search = remainingRequestIds.length > 0 ? { state: "partial", remainingRequestIds } : { state: "complete" };
		},
	};
}
