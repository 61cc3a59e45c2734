export interface Transmission {
	text: string;
	/** The delay after the previous transmission, or after `enqueue` if the queue is empty. */
	delayMs: number;
	/** True while the chip is still working on it; false once it has left the chip and only the link holds it. */
	isAbortable: boolean;
}

/** Delivers text to the phone in order, with one timer at a time. */
export interface OutputQueue {
	enqueue(transmissions: Transmission[]): void;
	hasAbortable(): boolean;
	removeAbortable(): void;
	clear(): void;
}

export function createOutputQueue(deliverText: (text: string) => void): OutputQueue {
	let queue: Transmission[] = [];
	let timer: ReturnType<typeof setTimeout> | undefined;
	// Timers have a resolution of 1 ms. Carrying the remainder keeps the mean delay equal to the model's.
	let remainderMs = 0;

	function startTimer(): void {
		const [next] = queue;
		if (timer !== undefined || !next) return;
		const exactDelayMs = next.delayMs + remainderMs;
		remainderMs = exactDelayMs % 1;
		timer = setTimeout(() => {
			replaceQueue(queue.slice(1));
			deliverText(next.text);
		}, Math.floor(exactDelayMs));
	}

	function replaceQueue(nextQueue: Transmission[]): void {
		if (nextQueue[0] !== queue[0]) {
			clearTimeout(timer);
			timer = undefined;
		}
		queue = nextQueue;
		startTimer();
	}

	return {
		enqueue: (transmissions) => replaceQueue([...queue, ...transmissions]),
		hasAbortable: () => queue.some(({ isAbortable }) => isAbortable),
		removeAbortable: () => replaceQueue(queue.filter(({ isAbortable }) => !isAbortable)),
		clear: () => replaceQueue([]),
	};
}
