import {create} from 'zustand';

/** The Add to list sheet. `titleId` outlives `isOpen`, so the content stays while the sheet closes. */
export const useAddToList = create(() => ({titleId: '', isOpen: false}));
