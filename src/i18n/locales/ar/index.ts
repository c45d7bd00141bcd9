import {about} from './about';
import {alerts} from './alerts';
import {backup} from './backup';
import {common} from './common';
import {companion} from './companion';
import {friends} from './friends';
import {grow} from './grow';
import {location} from './location';
import {meccaLive} from './meccaLive';
import {onboarding} from './onboarding';
import {qibla} from './qibla';
import {settings} from './settings';
import {tasbih} from './tasbih';
import {today} from './today';
import {tools} from './tools';
import {tracker} from './tracker';
import {widgets} from './widgets';
import {zakat} from './zakat';

export const ar = {
  about,
  alerts,
  backup,
  common,
  companion,
  friends,
  grow,
  location,
  meccaLive,
  onboarding,
  qibla,
  settings,
  tasbih,
  today,
  tools,
  tracker,
  widgets,
  zakat,
};
