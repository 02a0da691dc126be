import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {create} from 'zustand';

/** The title whose long-press menu is open. */
export const usePosterMenu = create<{title: TitleCard | null}>(() => ({title: null}));
