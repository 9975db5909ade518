import { z } from 'zod';

/** Messages by field path, such as `lessons.0.title.en`. */
export type FieldErrors = Record<string, string>;

export const amountSchema = z
  .string()
  .trim()
  .regex(/^\d{1,8}(\.\d{1,2})?$/, 'Enter an amount such as 250 or 250.50.');

/** Keeps the first message of each field. A union reports every branch, since the form shows only the chosen one. */
export function collectFieldErrors(
  issues: readonly z.core.$ZodIssue[] = [],
  parentPath: PropertyKey[] = [],
): FieldErrors {
  return issues.reduce<FieldErrors>((errors, issue) => {
    const path = [...parentPath, ...issue.path];
    const issueErrors =
      issue.code === 'invalid_union'
        ? collectFieldErrors(issue.errors.flat(), path)
        : { [path.join('.')]: issue.message };
    return { ...issueErrors, ...errors };
  }, {});
}

export function createValidator(schema: z.ZodType): (values: unknown) => FieldErrors {
  return (values) => collectFieldErrors(schema.safeParse(values).error?.issues);
}

export function focusFirstInvalidField(): void {
  // The errors render before the next frame.
  requestAnimationFrame(() => {
    const field = document.querySelector<HTMLElement>(
      '[aria-invalid="true"], [data-has-errors="true"]',
    );
    field?.focus({ preventScroll: true });
    // A browser does not scroll to a field that is in view, even if the save bar covers its error.
    field?.scrollIntoView({ block: 'center' });
  });
}
