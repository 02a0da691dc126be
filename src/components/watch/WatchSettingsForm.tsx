import {listServicesInCountry} from '@foyer/core/catalogue/watchOptions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {COUNTRY_OPTIONS} from '../../i18n/countries';
import {toggleMyService, useWatchSettings} from '../../store/watchSettings';
import {Chip, ChipGroup} from '../Chip';
import {Field} from '../forms/Field';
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
        <ChipGroup>
          {services.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              isSelected={myServiceIds.includes(id)}
              onPress={() => toggleMyService(id)}
            />
          ))}
        </ChipGroup>
        <Text variant="detail" color="textMuted">
          {t(services.length > 0 ? 'watch.servicesHint' : 'watch.noServices')}
        </Text>
      </Field>
    </>
  );
}
