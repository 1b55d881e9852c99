import {routes} from '@hallkeep/contract';
import {inspectUpload} from '../documents/inspectUpload';
import type {Domain} from '../platform/Domain';
import {handle, handleUpload} from '../platform/http/handle';
import {withDuePollsAdvanced} from '../polls/advancePoll';
import {listAttendance, setAttendance} from './attendance';
import {downloadMinutes} from './downloadMinutes';
import {prepareMinutes} from './prepareMinutes';
import {listMeetings, meetings} from './queries';
import {createMeeting, updateMeeting} from './saveMeeting';

export const meetingsDomain: Domain = {
  handlers: [
    handle(routes.listMeetings, (scope, {query}) => listMeetings(scope, query)),

    handle(routes.getMeeting, (scope, {id}) => meetings.get(scope, id)),

    handle(routes.createMeeting, (tx, {body}) => createMeeting(tx, body)),

    handle(routes.updateMeeting, (tx, {id, body}) =>
      updateMeeting(tx, id, body),
    ),

    handle(routes.listMeetingAttendance, (scope, {id, query}) =>
      listAttendance(scope, id, query),
    ),

    handle(routes.setMeetingAttendance, (tx, {id, body}) =>
      setAttendance(tx, id, body),
    ),

    withDuePollsAdvanced(
      handle(routes.renderMinutes, (tx, {id}) => prepareMinutes(tx, id)),
    ),

    withDuePollsAdvanced(
      handleUpload(
        routes.uploadMinutes,
        ({bytes}) => inspectUpload(bytes),
        (tx, {id, file}) => prepareMinutes(tx, id, file.bytes),
      ),
    ),

    handle(routes.downloadMinutes, (scope, {id}) => downloadMinutes(scope, id)),
  ],
};
