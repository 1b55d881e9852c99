import {parseArgs} from 'node:util';
import {modules, roles} from '@hallkeep/contract';

const states = ['full', 'empty', 'offline'] as const;
const widths = [320, 390, 820] as const;

export type State = (typeof states)[number];

/** Parses a comma-separated flag. Without the flag, every choice is selected. */
function parseChoices<T>(flag: string | undefined, choices: readonly T[]) {
  return (
    flag?.split(',').map(text => {
      const choice = choices.find(each => String(each) === text);
      if (choice === undefined) {
        throw new Error(`"${text}" is not one of ${choices.join(', ')}.`);
      }
      return choice;
    }) ?? choices
  );
}

export function parseOptions() {
  const {values} = parseArgs({
    options: {
      module: {type: 'string'},
      role: {type: 'string'},
      state: {type: 'string'},
      width: {type: 'string'},
      screen: {type: 'string', default: '.*'},
      strip: {type: 'boolean', default: false},
      'skip-axe': {type: 'boolean', default: false},
      'reuse-data': {type: 'boolean', default: false},
    },
  });
  const selectedModules = parseChoices(values.module, modules);
  const selectedRoles = parseChoices(values.role, [...roles, 'public']);
  const selectedStates = parseChoices(values.state, states);
  return {
    modules: selectedModules,
    roles: selectedRoles,
    states: selectedStates,
    widths: parseChoices<number>(values.width, widths),
    screenPattern: new RegExp(`^(${values.screen.replaceAll(',', '|')})$`),
    reuseData: values['reuse-data'],
    skipsAxe: values['skip-axe'],
    writesStrip: values.strip,
    // The owners of the demo workspaces can reach every screen.
    checksCoverage:
      selectedModules.length === modules.length &&
      selectedRoles.includes('owner') &&
      selectedStates.includes('full'),
  };
}

export type Options = ReturnType<typeof parseOptions>;
