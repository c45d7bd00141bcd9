import type {AdhkarSetName} from '../../content/types';
import {AdhkarScreen} from '../../screens/grow/adhkar/AdhkarScreen';
import {LearnScreen} from '../../screens/grow/learn/LearnScreen';
import {LessonScreen} from '../../screens/grow/learn/LessonScreen';
import {SavedScreen} from '../../screens/grow/SavedScreen';
import type {ScreenMap} from './screenMap';

export type GrowRoutes = {
  Saved: undefined;
  Adhkar: {setName: AdhkarSetName};
  Learn: undefined;
  Lesson: {lessonId: number};
};

export const GROW_SCREENS: ScreenMap<GrowRoutes> = {
  Saved: SavedScreen,
  Adhkar: AdhkarScreen,
  Learn: LearnScreen,
  Lesson: LessonScreen,
};
