import { OfficeMap } from './OfficeMap';
import type { NativeViews } from '../../../src/device/views/types';

export const STAND_IN_VIEWS: NativeViews = { OfficeMap };
