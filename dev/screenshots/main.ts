import {rolesIn} from '@hallkeep/contract';
import type {Workspace} from '@hallkeep/contract';
import {capturePublicPages} from './capturePublicPages';
import {captureSeat} from './captureSeat';
import {
  findOrCreateEmptyWorkspace,
  getDemoWorkspace,
  signInClients,
} from './findWorkspaces';
import {openPage} from './openPage';
import {parseOptions} from './parseOptions';
import type {State} from './parseOptions';
import {Recorder} from './Recorder';
import {openWorkspace} from './signIn';
import {startEnvironment} from './startEnvironment';
import {writeReadmeStrip} from './writeReadmeStrip';

const options = parseOptions();
const {screenPattern} = options;
const seats = options.modules.flatMap(module =>
  rolesIn[module]
    .filter(role => options.roles.includes(role))
    .map(role => ({module, role})),
);
const recorder = new Recorder(options);
const environment = await startEnvironment(options.reuseData);
const cast = await signInClients(environment);

let registeredScreens: string[] = [];
const capturedScreens: string[] = [];

async function captureWorkspace(workspace: Workspace, states: State[]) {
  console.log(`${workspace.module} ${workspace.role}: ${states.join(', ')}`);
  const tracked = await openPage(environment.browser);
  await openWorkspace(environment, tracked.page, workspace);
  registeredScreens = await tracked.page.evaluate(() =>
    navigationDriver.getScreenNames(),
  );
  const client = cast[workspace.role];
  capturedScreens.push(
    ...(await captureSeat({
      tracked,
      recorder,
      client,
      workspace,
      states,
      screenPattern,
    })),
  );
  await tracked.page.close();
}

try {
  if (options.roles.includes('public')) {
    await capturePublicPages(environment, cast, recorder);
  }
  const demoStates = options.states.filter(state => state !== 'empty');
  if (demoStates.length > 0) {
    for (const seat of seats) {
      await captureWorkspace(await getDemoWorkspace(cast, seat), demoStates);
    }
  }
  if (options.states.includes('empty')) {
    for (const seat of seats) {
      await captureWorkspace(await findOrCreateEmptyWorkspace(cast, seat), [
        'empty',
      ]);
    }
  }
  if (options.checksCoverage) {
    registeredScreens
      .filter(
        name => screenPattern.test(name) && !capturedScreens.includes(name),
      )
      .forEach(name =>
        recorder.addProblems([`never captured: ${name}`], 'visits.ts'),
      );
  }
  if (options.writesStrip) {
    await writeReadmeStrip(environment.browser);
  }
} finally {
  recorder.printReport();
  await environment.close();
}

process.exitCode = recorder.problems.size > 0 ? 1 : 0;
