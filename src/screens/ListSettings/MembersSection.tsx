import type {ListMember, SharedList} from '@foyer/core/lists/list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {MemberRow} from '../../components/MemberRow';
import {Section} from '../../components/Section';
import {useRemoveMemberMutation} from '../../hooks/lists';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';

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
        <MemberRow
          key={member.userId}
          name={member.displayName}
          detail={t(`lists.members.${member.role}`)}
          onRemove={
            list.role === 'owner' && member.role === 'editor'
              ? () => runAsMember(() => setSelectedMember(member))
              : undefined
          }
        />
      ))}
      <ConfirmSheet
        title={t('common.removeNamed', {name: selectedMember?.displayName ?? ''})}
        message={t('lists.members.removeMessage')}
        confirmLabel={t('lists.members.confirmRemove')}
        isVisible={selectedMember !== undefined}
        onConfirm={confirmRemoval}
        onDismiss={() => setSelectedMember(undefined)}
      />
    </Section>
  );
}
