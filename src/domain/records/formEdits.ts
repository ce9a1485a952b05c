/** What a form did: the values that it opened with, and those that it ended with. */
export interface Edit<T> {
  from: T;
  to: T;
}

/** Applies only the fields that the user changed, so a form left open does not undo what was done elsewhere. */
export function applyEdit<T extends object>(current: NoInfer<T> | undefined, { from, to }: Edit<T>): T {
  if (!current) return to;
  const result = { ...to };
  for (const key of Object.keys(to) as (keyof T)[]) if (from[key] === to[key]) result[key] = current[key];
  return result;
}
