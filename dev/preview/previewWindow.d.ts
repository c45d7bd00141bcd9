import type {FakeServices} from '../fakes';

declare global {
  interface Window {
    /** Set once the app is mounted and its scenario's steps have run. */
    preview?: {
      fakes: FakeServices;
      scenarioNames: string[];
      /** Replaces the running app with another scenario, without loading the page again. */
      openScenario: (name: string) => Promise<void>;
    };
  }
}
