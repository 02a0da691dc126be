import type {DiaryItem} from '@foyer/core/library/diary';
import {create} from 'zustand';

interface ViewingEditorState {
  /** It outlives closing, for the sheet's exit animation. */
  item: DiaryItem | null;
  isVisible: boolean;
  /** Keys the form, so that each opening starts from the stored values. */
  openCount: number;
}

/** The editor lives outside the screens, which remount when a tablet's window is resized. */
export const useViewingEditor = create<ViewingEditorState>(() => ({
  item: null,
  isVisible: false,
  openCount: 0,
}));
