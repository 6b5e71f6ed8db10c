import { Editor } from './Editor';
import { OfficeMap } from './OfficeMap';
import { Picker } from './Picker';
import type { NativeViews } from '../../../src/device/views/types';

export const STAND_IN_VIEWS: NativeViews = { OfficeMap, Picker, Editor };
