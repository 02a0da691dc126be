import type {LinkTarget} from '@foyer/core/search/links';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ScreenScroll} from '../../components/ScreenScroll';
import {ErrorState} from '../../components/states/ErrorState';
import {MessageState} from '../../components/states/MessageState';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useLinkQuery} from '../../hooks/search';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {RequestError} from '../../services/api';

const TARGET_SCREENS = {title: 'Title', person: 'Person', studio: 'Studio'} as const;
/** Retrying cannot change these answers. */
const FINAL_STATUSES = [404, 422];

interface PastedLinkProps {
  text: string;
  onReplaceText(text: string): void;
}

/** Opens the page that `text` links to, or says why it cannot. */
export function PastedLink({text, onReplaceText}: PastedLinkProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {data: target, error, refetch} = useLinkQuery(text);

  const openTarget = useEffectEvent(({kind, id}: LinkTarget) => {
    Keyboard.dismiss();
    onReplaceText('');
    navigation.push(TARGET_SCREENS[kind], {id});
  });
  useEffect(() => {
    if (target) {
      openTarget(target);
    }
  }, [target]);

  if (!error) {
    return <ListSkeleton rowCount={1} />;
  }
  if (!(error instanceof RequestError && FINAL_STATUSES.includes(error.status))) {
    return (
      <ScreenScroll>
        <ErrorState error={error} onRetry={() => refetch()} />
      </ScreenScroll>
    );
  }
  const {searchText} = error.body;
  const searchAction =
    typeof searchText === 'string'
      ? {
          label: t('search.link.searchInstead', {text: searchText}),
          onPress: () => onReplaceText(searchText),
        }
      : undefined;
  return (
    <ScreenScroll>
      <MessageState
        icon="link-variant-off"
        title={t(error.code === 'outside_library' ? 'title.outsideLibrary' : 'search.link.failed')}
        message={error.message}
        action={searchAction}
      />
    </ScreenScroll>
  );
}
