import type {TestConfig} from 'yup';

/** A Yup field test: exactly one of the sibling fields in `fieldNames` has a value. */
export const requireExactlyOne = (
  fieldNames: string[],
  missingMessage: string,
): TestConfig => ({
  name: 'exactlyOne',
  test(_, {parent, createError}) {
    const valueCount = fieldNames.filter(
      name => (parent[name] ?? null) !== null,
    ).length;
    const message =
      valueCount === 0
        ? missingMessage
        : `Give only one of: ${fieldNames.join(', ')}.`;
    return valueCount === 1 || createError({message});
  },
});
