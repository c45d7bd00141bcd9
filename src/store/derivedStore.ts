import {shallow} from 'zustand/vanilla/shallow';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../services/subscription';

interface Observable {
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Calls `listener` when a change in any of `sources` alters `selectInputs()`, compared shallowly. */
export function subscribeToInputs<Inputs>(
  sources: Observable[],
  selectInputs: () => Inputs,
  listener: (inputs: Inputs) => void,
): Unsubscribe {
  let previousInputs = selectInputs();
  const subscriptions = sources.map(source =>
    source.subscribe(() => {
      const inputs = selectInputs();
      if (!shallow(inputs, previousInputs)) {
        previousInputs = inputs;
        listener(inputs);
      }
    }),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Creates a store whose value is recomputed only when `selectInputs()` changes. */
export function createDerivedStore<Inputs, Value>(
  sources: Observable[],
  selectInputs: () => Inputs,
  computeValue: (inputs: Inputs) => Value,
): StoreApi<Value> {
  const store = createStore<Value>(() => computeValue(selectInputs()));
  subscribeToInputs(sources, selectInputs, inputs => store.setState(computeValue(inputs), true));
  return store;
}
