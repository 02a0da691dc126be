import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {selectWatchOptions} from '@foyer/core/catalogue/watchOptions';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {FactLine} from '../../components/detail/FactLine';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {WatchSettingsForm} from '../../components/watch/WatchSettingsForm';
import {getCountryName} from '../../i18n/countries';
import {openExternalUrl} from '../../services/externalLinks';
import {useWatchSettings} from '../../store/watchSettings';
import {ServiceGroup} from './ServiceGroup';

export function WatchSection({title}: {title: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const settings = useWatchSettings();
  const [isEditing, setIsEditing] = useState(false);
  const openSettings = (): void => setIsEditing(true);
  const closeSettings = (): void => setIsEditing(false);

  const {listings, searches, foreignListingCount} = selectWatchOptions(title, settings);
  // Listings are sorted, so a kind with one of the user's services comes first.
  const kinds = [...new Set(listings.map(listing => listing.service.kind))];
  const country = getCountryName(settings.country);
  const networkNames = title.studios
    .filter(studio => studio.role === 'network')
    .map(network => network.name);
  const simklUrl = title.sources.find(source => source.provider === 'simkl')?.url;

  return (
    <Section
      title={t('watch.title')}
      action={{label: country, icon: 'earth', onPress: openSettings}}>
      <Card>
        {kinds.map(kind => (
          <ServiceGroup
            key={kind}
            action="open"
            heading={t(`watch.kinds.${kind}`)}
            options={listings.filter(listing => listing.service.kind === kind)}
          />
        ))}
        {listings.length > 0 ? (
          <Text variant="caption" color="textMuted">
            {t('watch.caveat')}
          </Text>
        ) : (
          <Text variant="strong">{t('watch.empty')}</Text>
        )}
        {searches.length > 0 && (
          <ServiceGroup action="search" heading={t('watch.searchHeading')} options={searches} />
        )}
        {foreignListingCount > 0 && (
          <FactLine icon="earth" text={t('watch.foreignListings', {count: foreignListingCount})} />
        )}
        {networkNames.length > 0 && (
          <FactLine icon="television" text={t('watch.network', {names: networkNames.join(', ')})} />
        )}
        <ChipGroup>
          {simklUrl && (
            <Chip
              role="link"
              icon="open-in-new"
              label={t('watch.simkl')}
              onPress={() => openExternalUrl(simklUrl)}
            />
          )}
          <Chip icon="tune-variant" label={t('watch.editServices')} onPress={openSettings} />
        </ChipGroup>
      </Card>
      <Sheet
        title={t('watch.title')}
        isVisible={isEditing}
        onDismiss={closeSettings}
        footer={<Button variant="primary" label={t('common.done')} onPress={closeSettings} />}>
        <WatchSettingsForm />
      </Sheet>
    </Section>
  );
}
