import type {InferType} from 'yup';
import {is, record} from '../wire';

export const unitRecord = record({
  workspaceId: is.id,
  label: is.text,
  areaSqm: is.number.nullable(),
  archived: is.flag,
  /** Who lives there or owns it now. Members are not told. */
  residentNames: is.text.nullable(),
});
export type Unit = InferType<typeof unitRecord>;

export const relations = ['owner', 'tenant'] as const;
export type Relation = (typeof relations)[number];

/** A person's present link to a unit. Moving out deletes it. */
export const residencyRecord = record({
  unitId: is.id,
  unitLabel: is.text,
  personId: is.id,
  personName: is.text,
  relation: is.oneOf(relations),
  startsOn: is.day,
});
export type Residency = InferType<typeof residencyRecord>;
