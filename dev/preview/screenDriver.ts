import {fireEvent, isInaccessible, queryAllByAttribute, waitFor} from '@testing-library/dom';
import type {ScenarioContext, ScreenDriver} from '../scenarios/scenario';

const STEP_TIMEOUT_MS = 20_000;
const CONTROL_SELECTOR = 'input, textarea, [tabindex="0"]';

/** Resolves with the control whose accessible name equals `label`, or else the first that contains it. */
function findControl(label: string): Promise<HTMLElement> {
  return waitFor(
    () => {
      const topLayer =
        [...document.querySelectorAll<HTMLElement>('[aria-modal]')].at(-1) ?? document.body;
      const controls = queryAllByAttribute('aria-label', topLayer, label, {exact: false}).filter(
        element => element.matches(CONTROL_SELECTOR) && !isInaccessible(element),
      );
      const control = controls.find(element => element.ariaLabel === label) ?? controls[0];
      if (!control) {
        throw new Error(`No enabled control has an accessible name containing "${label}"`);
      }
      return control;
    },
    {timeout: STEP_TIMEOUT_MS, onTimeout: error => error},
  );
}

/** Resolves once the app's first screen has rendered. */
export async function createScreenDriver(context: ScenarioContext): Promise<ScreenDriver> {
  await findControl('');
  return {
    ...context,
    t: context.stores.locale.getState().t,
    pressControl: async label => {
      fireEvent.click(await findControl(label));
      await new Promise(requestAnimationFrame);
    },
    enterText: async (label, value) => {
      fireEvent.input(await findControl(label), {target: {value}});
      await new Promise(requestAnimationFrame);
    },
  };
}
