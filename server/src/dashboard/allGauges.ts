export {activityGauges} from '../activities/gauges';
export {messageGauges} from '../messages/gauges';
export {peopleGauges} from '../people/gauges';
export {pollGauges} from '../polls/gauges';
export {postGauges} from '../posts/gauges';
export {unitGauges} from '../units/gauges';
export {visitorGauges} from '../visitors/gauges';
export {teamGauges} from '../workspaces/gauges';
