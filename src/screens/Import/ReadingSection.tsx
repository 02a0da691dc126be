import {
  IMPORT_OPTION_NAMES,
  type ImportOptions,
  type ImportReport,
  listOptionValues,
} from '@foyer/core/imports/report';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/forms/Field';
import {createOptions} from '../../components/forms/options';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {formatDate, joinDetails} from '../../i18n/format';
import {formatRowName} from './formatRowName';

interface ReadingSectionProps {
  fileName: string;
  report: ImportReport;
  selectedOptions: ImportOptions;
  onSelect(options: ImportOptions): void;
}

/** Shows how the file was read, and lets the user change each option that applies to it. */
export function ReadingSection({
  fileName,
  report,
  selectedOptions,
  onSelect,
}: ReadingSectionProps): ReactElement {
  const {t} = useTranslation();
  const {format, rowCount, example} = report;
  const ignoredNames = [...report.ignoredColumns, ...report.ignoredFiles];
  if (report.ignoredNoteCount > 0) {
    ignoredNames.unshift(t('imports.ignoredNotes', {count: report.ignoredNoteCount}));
  }
  return (
    <Section
      title={fileName}
      subtitle={joinDetails([
        t(`imports.formats.${format}.name`),
        t('imports.rowCount', {count: rowCount}),
      ])}>
      {IMPORT_OPTION_NAMES.map(name => {
        const value = selectedOptions[name] ?? report.options[name];
        return (
          value && (
            <Field key={name} label={t(`imports.options.${name}`)}>
              <SegmentedControl
                options={createOptions(listOptionValues(name), answer =>
                  t(`imports.answers.${answer}`),
                )}
                value={value}
                onChange={answer => onSelect({[name]: answer})}
              />
            </Field>
          )
        );
      })}
      {example && (
        <Text variant="detail" color="textSecondary">
          {t('imports.example', {
            reading: joinDetails([
              formatRowName(example),
              example.rating && t('library.rating.stars', {count: example.rating}),
              example.watchedOn && formatDate(example.watchedOn),
            ]),
          })}
        </Text>
      )}
      {ignoredNames.length > 0 && (
        <Text variant="detail" color="warning" numberOfLines={4}>
          {t('imports.ignored', {names: ignoredNames.join(', ')})}
        </Text>
      )}
    </Section>
  );
}
