import type { z } from "zod";

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

/** Returns one error message for each invalid field of a form. */
export function getFormErrors<Values>(error: z.ZodError<Values> | undefined): FormErrors<Values> {
	return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}
