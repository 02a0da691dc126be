import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useAcceptInviteMutation, useListInviteQuery} from '../../hooks/lists';
import type {ScreenProps} from '../../navigation/routes';
import {hasErrorCode} from '../../services/api';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';

export function ListInviteScreen({route, navigation}: ScreenProps<'ListInvite'>): ReactElement {
  const {t} = useTranslation();
  const {inviteCode} = route.params;
  const query = useListInviteQuery(inviteCode);
  const acceptInvite = useAcceptInviteMutation();
  const isInvalid = ['invite_not_found', 'invalid_request'].some(code =>
    hasErrorCode(query.error, code),
  );

  const openList = (id: string): void => navigation.replace('List', {id});
  const joinList = (): void =>
    acceptInvite.mutate(inviteCode, {onSuccess: list => openList(list.id), onError: showError});

  return (
    <Screen isNarrow title={t('lists.invite.title')} offlineMessage={t('lists.offline')}>
      <ScreenScroll>
        {isInvalid ? (
          <MessageState
            icon="link-off"
            title={t('lists.invite.invalid')}
            message={t('lists.invite.invalidMessage')}
            action={{label: t('lists.showLists'), onPress: () => navigation.popTo('Lists')}}
          />
        ) : (
          <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
            {({listId, name, ownerName, isMember}) => (
              <Section>
                <MessageState
                  icon="playlist-play"
                  title={name}
                  message={
                    isMember
                      ? t('lists.invite.alreadyMember')
                      : t('lists.invite.message', {name: ownerName})
                  }
                />
                <Button
                  variant="primary"
                  label={t(isMember ? 'lists.invite.open' : 'lists.invite.accept')}
                  isLoading={acceptInvite.isPending}
                  onPress={() => (isMember ? openList(listId) : runAsMember(joinList))}
                />
              </Section>
            )}
          </QueryView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
