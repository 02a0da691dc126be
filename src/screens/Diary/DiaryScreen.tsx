import {listDiary} from '@foyer/core/library/diary';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createOptions} from '../../components/forms/options';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Toolbar} from '../../components/Toolbar';
import {EmptyLibraryState} from '../../components/tracking/EmptyLibraryState';
import {useLibraryTitles} from '../../hooks/library';
import {syncLibrary} from '../../hooks/librarySync';
import {DiaryCalendar} from './DiaryCalendar';
import {DiaryList} from './DiaryList';

const MODES = ['list', 'calendar'] as const;

export function DiaryScreen(): ReactElement {
  const {t} = useTranslation();
  const titles = useLibraryTitles();
  const items = useMemo(() => listDiary(titles), [titles]);
  const [mode, setMode] = useState<(typeof MODES)[number]>('list');
  const DiaryView = mode === 'list' ? DiaryList : DiaryCalendar;

  return (
    <Screen isNarrow title={t('library.diary.title')}>
      {items.length > 0 ? (
        <>
          <Toolbar>
            <SegmentedControl
              options={createOptions(MODES, value => t(`library.diary.${value}`))}
              value={mode}
              onChange={value => setMode(value)}
            />
          </Toolbar>
          <DiaryView items={items} />
        </>
      ) : (
        <ScreenScroll onRefresh={syncLibrary}>
          <EmptyLibraryState
            icon="calendar-month-outline"
            title={t('library.diary.emptyTitle')}
            message={t('library.diary.emptyMessage')}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
