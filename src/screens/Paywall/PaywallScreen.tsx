import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useAccountRefresh} from '../../hooks/account';
import {useAnnouncement} from '../../hooks/announcement';
import {formatPlanStatus} from '../../i18n/formatPlan';
import {getPlatform} from '../../services/platform';
import {useSession} from '../../store/session';
import {PurchaseOptions} from './PurchaseOptions';

export function PaywallScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useSession(state => state.account);
  const {billing} = getPlatform();
  const isActive = account?.entitlement === 'active';
  const planStatus = account && formatPlanStatus(account);
  useAccountRefresh();
  useAnnouncement(planStatus);
  return (
    <Screen title={t('account.plan.title')} offlineMessage={t('account.paywall.offline')} isNarrow>
      <ScreenScroll>
        <Section>
          <Text variant="display">{planStatus}</Text>
          <Text color="textSecondary">
            {t(isActive ? 'account.paywall.activeIntro' : 'account.paywall.intro')}
          </Text>
          <Card>
            <ListRow icon="bookmark-multiple-outline" label={t('account.paywall.tracking')} />
            <ListRow icon="bell-outline" label={t('account.paywall.reminders')} />
            <ListRow icon="account-multiple-outline" label={t('account.paywall.sharing')} />
          </Card>
        </Section>
        <Section>
          {isActive && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
          {!isActive && billing && <PurchaseOptions billing={billing} />}
          {!isActive && !billing && (
            <ListRow
              icon="store-off-outline"
              color="warning"
              label={t('account.paywall.unavailable')}
              detail={t('account.paywall.unavailableDetail')}
            />
          )}
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
