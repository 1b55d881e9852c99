import {sql} from 'kysely';

// SQL comments that `withPreparedStatements` acts on, anywhere in a statement.

export const CUSTOM_PLAN_COMMENT = '/* custom plan */';
export const PIPELINED_COMMENT = '/* pipelined */';

/** The statement is not prepared, so PostgreSQL plans it for its parameter values. */
export const customPlanHint = sql.raw(CUSTOM_PLAN_COMMENT);

/**
 * The statement resolves at once, without rows, and shares the round trip of the
 * next one, which rejects if it failed. It is only valid inside a transaction.
 */
export const pipelinedHint = sql.raw(PIPELINED_COMMENT);
