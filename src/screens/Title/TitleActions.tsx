import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {AddToListTile} from '../../components/lists/AddToListTile';
import {RemindMeTile} from '../../components/reminders/RemindMeTile';
import {TitleRating} from '../../components/tracking/TitleRating';
import {TrackingTiles} from '../../components/tracking/TrackingTiles';
import {formatTitleName} from '../../i18n/format';
import {openExternalUrl} from '../../services/externalLinks';
import {spacing} from '../../styles/theme';

const VIDEO_SEARCH_URL = 'https://www.youtube.com/results?search_query=';

function TrailerButton({title}: {title: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const [trailer] = title.trailers;
  const query = t('title.trailer.query', {name: formatTitleName(title)});
  const url = trailer?.url ?? VIDEO_SEARCH_URL + encodeURIComponent(query);
  return (
    <Button
      role="link"
      variant="primary"
      icon={trailer ? 'play' : 'magnify'}
      label={t(`title.trailer.${trailer?.type ?? 'search'}`)}
      onPress={() => openExternalUrl(url)}
    />
  );
}

export function TitleActions({title}: {title: TitlePage}): ReactElement {
  return (
    <>
      <TrailerButton title={title} />
      <View style={styles.tiles}>
        <TrackingTiles title={title} />
        <RemindMeTile title={title} />
        <AddToListTile title={title} />
      </View>
      <TitleRating title={title} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginTop: spacing.xs},
});
