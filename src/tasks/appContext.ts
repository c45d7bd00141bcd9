import type {Services} from '../services';
import type {Stores} from '../store';

/** What every task and screen works with. One instance exists per JavaScript runtime. */
export interface AppContext {
  services: Services;
  stores: Stores;
}
