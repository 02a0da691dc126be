import type {Participant} from '@foyer/core/rounds/round';
import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {MemberRow} from '../../components/MemberRow';
import {Section} from '../../components/Section';
import {useLeaveRoundMutation, useRemoveParticipantMutation} from '../../hooks/rounds';
import {joinDetails} from '../../i18n/format';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import type {RoundSectionProps} from './VotingSection';

function getParticipantName({displayName, joinOrder}: Participant): string {
  return displayName ?? t('rounds.people.guest', {number: joinOrder});
}

export function PeopleSection({round, roundToken}: RoundSectionProps): ReactElement {
  const navigation = useStackNavigation();
  const removeParticipant = useRemoveParticipantMutation(roundToken);
  const leaveRound = useLeaveRoundMutation(roundToken, () => navigation.popTo('GroupPick'));
  const [selectedParticipant, setSelectedParticipant] = useState<Participant>();
  const [isLeaving, setIsLeaving] = useState(false);
  const {participants, participantId: ownId, hostId} = round;

  const confirmRemoval = (): void => {
    if (selectedParticipant) {
      removeParticipant.mutate(selectedParticipant.id);
    }
    setSelectedParticipant(undefined);
  };
  const confirmLeaving = (): void => {
    leaveRound.mutate(ownId);
    setIsLeaving(false);
  };

  const renderParticipant = (participant: Participant): ReactElement => {
    const name = getParticipantName(participant);
    const isSelf = participant.id === ownId;
    return (
      <MemberRow
        key={participant.id}
        name={name}
        label={isSelf ? t('rounds.people.you', {name}) : name}
        detail={joinDetails([
          participant.id === hostId && t('rounds.people.host'),
          t('rounds.people.voteCount', {
            position: participant.voteCount,
            total: round.stack.length,
          }),
        ])}
        onRemove={
          ownId === hostId && !isSelf ? () => setSelectedParticipant(participant) : undefined
        }
      />
    );
  };

  return (
    <Section
      title={t('rounds.people.title')}
      subtitle={participants.length === 1 ? t('rounds.aloneMessage') : undefined}>
      {participants.map(renderParticipant)}
      <Button
        variant="danger"
        label={t('rounds.people.leave')}
        isLoading={leaveRound.isPending}
        onPress={() => setIsLeaving(true)}
      />
      <ConfirmSheet
        title={t('common.removeNamed', {
          name: selectedParticipant ? getParticipantName(selectedParticipant) : '',
        })}
        message={t('rounds.people.removeMessage')}
        confirmLabel={t('rounds.people.confirmRemove')}
        isVisible={selectedParticipant !== undefined}
        onConfirm={confirmRemoval}
        onDismiss={() => setSelectedParticipant(undefined)}
      />
      <ConfirmSheet
        title={t('rounds.people.leave')}
        message={t('rounds.people.leaveMessage')}
        confirmLabel={t('rounds.people.leave')}
        isVisible={isLeaving}
        onConfirm={confirmLeaving}
        onDismiss={() => setIsLeaving(false)}
      />
    </Section>
  );
}
