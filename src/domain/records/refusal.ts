export type FieldErrors = Partial<Record<string, string>>;

/** A rule said no. The message is written for the user; `fields` places it beside form fields. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export const fieldRefusal = (field: string, message: string) => new Refusal(message, { [field]: message });
