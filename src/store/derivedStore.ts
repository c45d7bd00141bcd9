import {shallow} from 'zustand/vanilla/shallow';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {combineSubscriptions, type Unsubscribe} from '../services/subscription';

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

  function handleChange(): void {
    const inputs = selectInputs();
    if (!shallow(inputs, previousInputs)) {
      previousInputs = inputs;
      listener(inputs);
    }
  }

  return combineSubscriptions(sources.map(source => source.subscribe(handleChange)));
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
