import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {openExternalUrl} from '../../services/externalLinks';

const CREDITS = [
  {id: 'wikidata', name: 'Wikidata', url: 'https://www.wikidata.org'},
  {id: 'simkl', name: 'Simkl', url: 'https://simkl.com'},
  {id: 'omdb', name: 'OMDb', url: 'https://www.omdbapi.com'},
  {id: 'commons', name: 'Wikimedia Commons', url: 'https://commons.wikimedia.org'},
  {id: 'wordNet', name: 'WordNet', url: 'https://wordnet.princeton.edu'},
  {id: 'inter', name: 'Inter', url: 'https://rsms.me/inter'},
] as const;

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('account.about.title')} subtitle={t('account.about.privacy')}>
      <Card>
        {CREDITS.map(({id, name, url}) => (
          <ListRow
            key={id}
            label={name}
            detail={t(`account.about.${id}`)}
            trailing={<Icon name="open-in-new" color="textMuted" />}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </Card>
    </Section>
  );
}
