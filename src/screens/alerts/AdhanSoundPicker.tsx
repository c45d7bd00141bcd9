// PLACEHOLDER
import type {FC} from 'react';

export const AdhanSoundPicker: FC = () => null;
