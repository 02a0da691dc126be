import type {DiaryItem} from '@foyer/core/library/diary';
import {type ReactNode, useCallback, useState} from 'react';
import {runAsMember} from '../../services/memberActions';
import {ViewingEditor} from './ViewingEditor';

/** Returns the editor sheet, which the caller renders, and the function that opens it. */
export function useViewingEditor(): {editor: ReactNode; openEditor(item: DiaryItem): void} {
  // `key` gives each opening a fresh form; `item` outlives closing, for the exit animation.
  const [target, setTarget] = useState<{item: DiaryItem; key: number}>();
  const [isVisible, setIsVisible] = useState(false);

  const openEditor = useCallback((item: DiaryItem) => {
    runAsMember(() => {
      setTarget(previous => ({item, key: (previous?.key ?? 0) + 1}));
      setIsVisible(true);
    });
  }, []);

  const editor = target && (
    <ViewingEditor
      key={target.key}
      item={target.item}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    />
  );
  return {editor, openEditor};
}
