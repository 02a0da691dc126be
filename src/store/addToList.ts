import {create} from 'zustand';

/** The Add to list sheet. `titleId` outlives `isVisible`, so the content stays while the sheet closes. */
export const useAddToList = create(() => ({titleId: '', isVisible: false}));
