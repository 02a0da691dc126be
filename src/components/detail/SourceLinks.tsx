import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openExternalUrl} from '../../services/externalLinks';
import {colors, sizes, spacing} from '../../styles/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface SourceLink {
  label: string;
  url: string | null;
}

/** Credits the providers of a page. Links without a URL are omitted. */
export function SourceLinks({links}: {links: SourceLink[]}): ReactElement | null {
  const {t} = useTranslation();
  if (!links.some(link => link.url)) {
    return null;
  }
  return (
    <View style={styles.links}>
      <Text variant="badge" color="textMuted">
        {t('title.sources.title')}
      </Text>
      {links.map(({label, url}) =>
        url ? (
          <Touchable
            key={label}
            role="link"
            label={label}
            onPress={() => openExternalUrl(url)}
            style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginHorizontal: sizes.gutter,
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: {maxWidth: '100%', alignItems: 'center', justifyContent: 'center'},
  label: {textDecorationLine: 'underline'},
});
