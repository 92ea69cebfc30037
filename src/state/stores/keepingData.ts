import { create } from 'zustand';
import { askToKeepData } from '../storage/device';

/** True in a browser that may clear the app's data by itself. */
export const useMayLoseData = create(() => false);

askToKeepData().then(isKept => useMayLoseData.setState(!isKept, true));
