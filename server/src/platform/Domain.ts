import type {ConstraintRefusals} from './database/faults';
import type {Handler} from './http/handle';
import type {AnyJob} from './jobs/defineJob';

/** What a domain hands to the server. */
export interface Domain {
  handlers?: Handler[];
  jobs?: AnyJob[];
  constraints?: ConstraintRefusals;
}
