import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TitleQueryView} from '../../components/detail/TitleQueryView';
import {Screen} from '../../components/Screen';
import {useTitleQuery} from '../../hooks/titles';
import type {ScreenProps} from '../../navigation/routes';
import {Comparison} from './Comparison';
import {TitlePicker} from './TitlePicker';

export function CompareScreen({route, navigation}: ScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation();
  const {id, otherId} = route.params;
  const setOtherId = (value?: string): void => navigation.setParams({otherId: value});
  return (
    <Screen
      isNarrow
      title={t('title.compare')}
      actions={
        otherId ? (
          <Button
            variant="link"
            label={t('discovery.compare.change')}
            onPress={() => setOtherId(undefined)}
          />
        ) : null
      }>
      <TitleQueryView query={useTitleQuery(id)}>
        {title =>
          otherId ? (
            <Comparison first={title} secondId={otherId} />
          ) : (
            <TitlePicker first={title} onPick={setOtherId} />
          )
        }
      </TitleQueryView>
    </Screen>
  );
}
