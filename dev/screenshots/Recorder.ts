import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {
  findAxeViolations,
  findLayoutProblems,
  findRawValues,
} from './inspectPage';
import {PHONE_WIDTH} from './openPage';
import type {TrackedPage} from './openPage';
import type {Options} from './parseOptions';

export const OUTPUT_DIRECTORY = join(
  import.meta.dirname,
  '../../build/screenshots',
);

const MAX_PICTURES_PER_SCREEN = 3;

/** Runs in the page: scrolls a record or form down by one screen. False for a list, or at the end. */
function scrollDown() {
  const elements = Array.from(
    document.querySelectorAll('html, body *:not([aria-hidden=true] *)'),
  );
  if (elements.some(({role}) => role === 'searchbox' || role === 'dialog')) {
    return false;
  }
  const scroller = elements.find(
    element =>
      element.scrollHeight - element.scrollTop - element.clientHeight > 60 &&
      element.clientHeight > innerHeight / 2,
  );
  const previousTop = scroller?.scrollTop;
  scroller?.scrollBy(0, scroller.clientHeight);
  return scroller?.scrollTop !== previousTop;
}

/** Saves pictures, and collects the problems found on the way. */
export class Recorder {
  private pictureCount = 0;
  /** The pictures that show each problem. */
  readonly problems = new Map<string, Set<string>>();

  constructor(private readonly options: Options) {}

  addProblems(problems: string[], location: string) {
    for (const problem of problems) {
      const locations = this.problems.get(problem) ?? new Set();
      this.problems.set(problem, locations.add(location));
    }
  }

  /** Saves the page as `<name>.<width>.png` for each width. */
  async capture(tracked: TrackedPage, name: string) {
    const {page, consoleProblems} = tracked;
    for (const width of this.options.widths) {
      await tracked.setWidth(width);
      await this.savePicture(tracked, `${name}.${width}`);
      this.addProblems(await findLayoutProblems(page), `${name}.${width}`);
    }
    if (!this.options.skipsAxe) {
      this.addProblems(await findAxeViolations(page), name);
    }
    this.addProblems(await findRawValues(page), name);
    this.addProblems(consoleProblems.splice(0), name);
  }

  /** Saves what lies below the first screenful, at phone width. */
  async captureOverflow(tracked: TrackedPage, name: string) {
    if (!this.options.widths.includes(PHONE_WIDTH)) {
      return;
    }
    await tracked.setWidth(PHONE_WIDTH);
    for (let number = 2; number <= MAX_PICTURES_PER_SCREEN; number++) {
      if (!(await tracked.page.evaluate(scrollDown))) {
        return;
      }
      await this.savePicture(tracked, `${name}.${PHONE_WIDTH}.${number}`);
    }
  }

  printReport() {
    for (const [problem, locations] of this.problems) {
      const examples = [...locations].slice(0, 3).join(', ');
      console.error(`${problem}\n    ${locations.size} × (${examples})`);
    }
    console.log(
      `${this.pictureCount} pictures in ${OUTPUT_DIRECTORY}, ${this.problems.size} problems.`,
    );
  }

  private async savePicture(tracked: TrackedPage, name: string) {
    const path = join(OUTPUT_DIRECTORY, `${name}.png`);
    await mkdir(dirname(path), {recursive: true});
    await writeFile(path, await tracked.takePicture());
    this.pictureCount++;
  }
}
