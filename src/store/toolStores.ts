// PLACEHOLDER
import type {Persistence} from './persistence';

export type ToolStores = Record<never, never>;

export const createToolStores: (persistence: Persistence) => ToolStores = () => ({});
