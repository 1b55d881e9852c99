import {IdentifierNode, PostgresDialect, PostgresQueryCompiler} from 'kysely';
import {memoize} from '../memoize';

/*
 * Names are camelCase in TypeScript and snake_case in SQL. They are converted
 * while a query is compiled and its rows are built. Kysely's CamelCasePlugin
 * copies every query tree and every row to do the same.
 */

const toSnakeCase = memoize(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

export const toCamelCase = memoize(name =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier({name}: IdentifierNode) {
    super.visitIdentifier(IdentifierNode.create(toSnakeCase(name)));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

function toCamelCaseKeys(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(toCamelCaseKeys);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [
      toCamelCase(key),
      toCamelCaseKeys(inner),
    ]),
  );
}

/** Parses a JSON column, whose keys are column names if it came from `to_json`. */
export const parseJsonColumn = (text: string): unknown =>
  text.includes('_') ? toCamelCaseKeys(JSON.parse(text)) : JSON.parse(text);
