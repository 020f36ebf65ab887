import { getApiError, type Schemas } from '@klarzeit/common';
import { Button, FileButton } from '@mantine/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { FileStep } from './FileStep';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { maxFileBytes, useImport, type ImportKind } from './useImport';

const listPaths = { employees: '/staff', sites: '/sites' };

function ImportPage({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation('import');
  const { getErrorMessage } = useErrorText('import');
  const { preview, run } = useImport(kind);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const resetFileInput = useRef<() => void>(null);

  function previewFile(file: File | null) {
    if (!file) return;
    // Without the reset, choosing the corrected file of the same name fires no event.
    resetFileInput.current?.();
    run.reset();
    preview.reset();
    setIsTooLarge(file.size > maxFileBytes);
    if (file.size <= maxFileBytes) preview.mutate(file);
  }

  function getFailureMessage(): string | null {
    if (isTooLarge) return t('errors.body_too_large');
    const error = preview.error ?? run.error;
    const column = getApiError(error)?.details?.column as Schemas['ImportColumn'] | undefined;
    if (column) return `${getErrorMessage(error)} ${t(`columns.${column}`)}`;
    return error && getErrorMessage(error);
  }

  function renderFileButton(label: string, variant?: 'default') {
    return (
      <FileButton accept=".xlsx,.csv,.txt,.tsv" resetRef={resetFileInput} onChange={previewFile}>
        {props => (
          <Button variant={variant} loading={preview.isPending} disabled={run.isPending} {...props}>
            {label}
          </Button>
        )}
      </FileButton>
    );
  }

  function renderStep() {
    if (run.data)
      return <ImportResult kind={kind} rows={run.data.rows} listPath={listPaths[kind]} />;
    if (!preview.data)
      return (
        <FileStep
          kind={kind}
          fileButton={renderFileButton(t('file.choose'))}
          onDrop={previewFile}
        />
      );
    const { content, ...previewProps } = preview.data;
    return (
      <ImportPreview
        {...previewProps}
        kind={kind}
        fileButton={renderFileButton(t('file.chooseAgain'), 'default')}
        isImporting={run.isPending}
        onImport={() => run.mutate(content)}
      />
    );
  }

  const failureMessage = getFailureMessage();
  return (
    <>
      <PageHeader title={t(`${kind}.title`)} backTo={listPaths[kind]} />
      {failureMessage && (
        <Notice tone="missed" mb="md">
          {failureMessage}
        </Notice>
      )}
      {renderStep()}
    </>
  );
}

export function StaffImportPage() {
  return <ImportPage kind="employees" />;
}

export function SitesImportPage() {
  return <ImportPage kind="sites" />;
}
