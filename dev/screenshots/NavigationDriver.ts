/** What the screenshot entry point offers to the script. */
export interface NavigationDriver {
  getScreenNames(): string[];
  getTabNames(): string[];
  openTab(name: string): void;
  /** Replaces the stack, after which the tabs are gone. */
  openScreen(name: string, params?: object): void;
}

declare global {
  var navigationDriver: NavigationDriver;
}
