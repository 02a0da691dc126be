import type {ListMember, SharedList} from '@foyer/core/lists/list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Portrait} from '../../components/Portrait';
import {Section} from '../../components/Section';
import {useRemoveMemberMutation} from '../../hooks/lists';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';
import {sizes} from '../../styles/theme';

export function MembersSection({list}: {list: SharedList}): ReactElement {
  const {t} = useTranslation();
  const removeMember = useRemoveMemberMutation(list.id);
  const [selectedMember, setSelectedMember] = useState<ListMember>();

  const confirmRemoval = (): void => {
    if (selectedMember) {
      removeMember.mutate(selectedMember.userId, {onError: showError});
    }
    setSelectedMember(undefined);
  };

  return (
    <Section title={t('lists.members.title')}>
      {list.members.map(member => (
        <ListRow
          key={member.userId}
          label={member.displayName}
          detail={t(`lists.members.${member.role}`)}
          leading={<Portrait name={member.displayName} size={sizes.touchTarget} />}
          trailing={
            list.role === 'owner' &&
            member.role === 'editor' && (
              <IconButton
                icon="account-minus-outline"
                label={t('lists.members.remove', {name: member.displayName})}
                disabled={removeMember.isPending}
                onPress={() => runAsMember(() => setSelectedMember(member))}
              />
            )
          }
        />
      ))}
      <ConfirmSheet
        title={t('lists.members.remove', {name: selectedMember?.displayName ?? ''})}
        message={t('lists.members.removeMessage')}
        confirmLabel={t('lists.members.confirmRemove')}
        isVisible={selectedMember !== undefined}
        onConfirm={confirmRemoval}
        onDismiss={() => setSelectedMember(undefined)}
      />
    </Section>
  );
}
