export {peopleGauges} from '../people/gauges';
export {unitGauges} from '../units/gauges';
export {teamGauges} from '../workspaces/gauges';
