import type {ComponentType} from 'react';

/** The component of each route in `Routes`. A screen reads its parameters with `useRoute`. */
export type ScreenMap<Routes> = Record<keyof Routes, ComponentType>;
