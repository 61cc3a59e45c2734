import { createStore, type StoreApi } from "zustand/vanilla";
import { AbortError, rejectOnAbort } from "@/lib/abort";

/** A question that an operation is waiting for the user to answer. */
export interface Prompt<Question, Answer> {
	question: Question;
	submitAnswer(answer: Answer): void;
	cancelPrompt(): void;
}

interface PromptState<Question, Answer> {
	prompt: Prompt<Question, Answer> | null;
}

export interface PromptStore<Question, Answer> extends StoreApi<PromptState<Question, Answer>> {
	/** Rejects with `AbortError` when the user cancels or `signal` aborts. */
	promptUser(question: Question, signal: AbortSignal): Promise<Answer>;
}

export function createPromptStore<Question, Answer>(): PromptStore<Question, Answer> {
	const store = createStore<PromptState<Question, Answer>>(() => ({ prompt: null }));

	async function promptUser(question: Question, signal: AbortSignal): Promise<Answer> {
		store.getState().prompt?.cancelPrompt();
		const answer = new Promise<Answer>((resolve, reject) => {
			store.setState({ prompt: { question, submitAnswer: resolve, cancelPrompt: () => reject(new AbortError()) } });
		});
		const { prompt } = store.getState();
		try {
			return await rejectOnAbort(answer, signal);
		} finally {
			if (store.getState().prompt === prompt) store.setState({ prompt: null });
		}
	}

	return { ...store, promptUser };
}
