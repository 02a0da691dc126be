import {
  IMPORT_OPTION_NAMES,
  type ImportOptions,
  listOptionValues,
} from '@foyer/core/imports/report';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {useImportMutation, useImportPreviewQuery} from '../../hooks/imports';
import {openLibrary} from '../../navigation/rootNavigation';
import {hasErrorCode, type RequestError} from '../../services/api';
import type {PickedFile} from '../../services/platform';
import {AddedCounts} from './AddedCounts';
import {ReadingSection} from './ReadingSection';
import {UnmatchedSection} from './UnmatchedSection';

/** Errors that a retry cannot fix. */
const FILE_ERROR_CODES = ['unreadable_file', 'unsupported_format', 'too_large'];

function Question({
  error,
  onAnswer,
}: {
  error: RequestError;
  onAnswer(options: ImportOptions): void;
}): ReactElement {
  const {t} = useTranslation();
  const name = IMPORT_OPTION_NAMES.find(candidate => candidate === error.body.question);
  return (
    <>
      <MessageState
        icon="file-question-outline"
        title={t('imports.questionTitle')}
        message={error.message}
      />
      {name &&
        listOptionValues(name).map(answer => (
          <Button
            key={answer}
            label={t(`imports.answers.${answer}`)}
            onPress={() => onAnswer({[name]: answer})}
          />
        ))}
    </>
  );
}

function PreviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={44} />
      <SkeletonBlock height={220} />
    </Skeleton>
  );
}

/** Takes `file` from its preview, through any questions, to the result of its import. */
export function FileImport({file, onClose}: {file: PickedFile; onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const preview = useImportPreviewQuery(file, options);
  const importFile = useImportMutation(file);
  const selectOptions = (changes: ImportOptions): void => setOptions({...options, ...changes});
  const closeButton = (
    <Button
      variant="link"
      label={t('imports.chooseAnother')}
      disabled={importFile.isPending}
      onPress={onClose}
    />
  );

  if (importFile.data) {
    return (
      <>
        <Section title={t('imports.doneTitle')}>
          <AddedCounts report={importFile.data} />
          <Button variant="primary" label={t('imports.openLibrary')} onPress={openLibrary} />
          {closeButton}
        </Section>
        <UnmatchedSection rows={importFile.data.unmatched} />
      </>
    );
  }
  if (hasErrorCode(preview.error, 'ambiguous_file')) {
    return (
      <Section>
        <Question error={preview.error} onAnswer={selectOptions} />
        {closeButton}
      </Section>
    );
  }
  if (FILE_ERROR_CODES.some(code => hasErrorCode(preview.error, code))) {
    return (
      <MessageState
        icon="file-alert-outline"
        title={t('imports.failedTitle')}
        message={preview.error?.message}
        action={{label: t('imports.chooseAnother'), onPress: onClose}}
      />
    );
  }
  return (
    <QueryView query={preview} skeleton={<PreviewSkeleton />}>
      {report => {
        const hasAdditions =
          report.pendingRowCount > 0 || Object.values(report.added).some(count => count > 0);
        return (
          <>
            <ReadingSection
              fileName={file.name}
              report={report}
              selectedOptions={options}
              onSelect={selectOptions}
            />
            <Section title={t('imports.previewTitle')}>
              <AddedCounts report={report} />
              <Button
                variant="primary"
                label={t('imports.confirm')}
                disabled={!hasAdditions}
                isLoading={preview.isFetching || importFile.isPending}
                onPress={() => importFile.mutate(options)}
              />
              {closeButton}
            </Section>
            <UnmatchedSection rows={report.unmatched} />
          </>
        );
      }}
    </QueryView>
  );
}
