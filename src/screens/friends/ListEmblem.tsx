import type {ReactElement} from 'react';
import {StarEmblem, type IconName} from '../../components/ui';
import {useIsTallWindow} from '../../hooks/useIsTallWindow';

const COMPACT_SIZE = 56;

/** An empty list's illustration. It shrinks in a short window, so the action below stays in view. */
export function ListEmblem({icon}: {icon: IconName}): ReactElement {
  return <StarEmblem icon={icon} size={useIsTallWindow() ? undefined : COMPACT_SIZE} />;
}
