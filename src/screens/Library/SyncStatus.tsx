import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SignInCard} from '../../components/SignInCard';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/connection';
import {useUnsentWriteCount} from '../../hooks/librarySync';
import {deviceLibrary, useLibrary} from '../../store/library';
import {useSession} from '../../store/session';
import {spacing} from '../../styles/theme';

function RejectedWrites(): ReactElement | null {
  const {t} = useTranslation();
  const entries = useLibrary(state => state.view.rejectedEntries);
  if (entries.length === 0) {
    return null;
  }
  const reasons = entries.map(({card, rejection = 'invalid'}) =>
    t(`library.rejected.${rejection}`, {name: card.name}),
  );
  return (
    <Card>
      <Text variant="strong" color="danger">
        {t('library.rejected.title', {count: entries.length})}
      </Text>
      <Text variant="detail" color="textSecondary">
        {[...new Set(reasons)].join('\n')}
      </Text>
      <Button
        label={t('library.rejected.dismiss')}
        onPress={() => deviceLibrary.dismissRejections()}
        style={styles.button}
      />
    </Card>
  );
}

/** Says what is not on the server: a guest's library, delayed writes and rejected writes. */
export function SyncStatus(): ReactElement {
  const {t} = useTranslation();
  const {token, account} = useSession();
  const hasSyncFailed = useLibrary(state => state.syncError !== null);
  const isOnline = useIsOnline();
  const unsentCount = useUnsentWriteCount();
  const isQueueBlocked = !isOnline || hasSyncFailed || !token || account?.entitlement === 'lapsed';
  return (
    <>
      {!token && <SignInCard />}
      {account && isQueueBlocked && unsentCount > 0 && (
        <Text role="status" variant="detail" color="textSecondary">
          {t('library.unsent', {count: unsentCount})}
        </Text>
      )}
      <RejectedWrites />
    </>
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start', marginTop: spacing.xs}});
