import {listServicesInCountry} from '@foyer/core/catalogue/watchOptions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {COUNTRY_OPTIONS} from '../../i18n/countries';
import {useWatchSettings} from '../../store/watchSettings';
import {Field} from '../forms/Field';
import {MultiSelectChips} from '../forms/MultiSelectChips';
import {SelectField} from '../forms/SelectField';
import {Text} from '../Text';

export function WatchSettingsForm(): ReactElement {
  const {t} = useTranslation();
  const {country, myServiceIds} = useWatchSettings();
  const services = listServicesInCountry(country);
  return (
    <>
      <SelectField
        label={t('watch.country')}
        options={COUNTRY_OPTIONS}
        value={country}
        onChange={code => useWatchSettings.setState({country: code})}
      />
      <Field label={t('watch.editServices')}>
        <MultiSelectChips
          options={services.map(({id, name}) => ({value: id, label: name}))}
          values={myServiceIds}
          onChange={serviceIds => useWatchSettings.setState({myServiceIds: serviceIds})}
        />
        <Text variant="detail" color="textMuted">
          {t(services.length > 0 ? 'watch.servicesHint' : 'watch.noServices')}
        </Text>
      </Field>
    </>
  );
}
