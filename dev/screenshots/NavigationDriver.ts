/** What the screenshot entry point offers to the script. */
export interface NavigationDriver {
  getScreenNames(): string[];
  /** Call before `openTab` and `openScreen`, which replace the stack. */
  getTabNames(): string[];
  openTab(name: string): void;
  openScreen(name: string, params?: object): void;
}

declare global {
  var navigationDriver: NavigationDriver;
}
