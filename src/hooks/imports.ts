import type {ImportOptions, ImportReport, PendingImport} from '@foyer/core/imports/report';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useId} from 'react';
import {api, fetchJson} from '../services/api';
import type {PickedFile} from '../services/platform';
import {syncLibrary} from './librarySync';

/** Allows for the largest file on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const PENDING_POLL_INTERVAL_MS = 10_000;

async function uploadFile(
  file: PickedFile,
  params: ImportOptions & {preview: boolean},
): Promise<ImportReport> {
  // The server must see this device's queued ratings and viewings in order to keep them.
  await syncLibrary();
  const form = new FormData();
  // React Native's FormData takes a file reference where the DOM's takes a Blob.
  form.append('file', file.formPart as Blob);
  return (await api.postForm<ImportReport>('/imports', form, {params, timeout: UPLOAD_TIMEOUT_MS}))
    .data;
}

/** `file` must not change while the calling component is mounted. */
export function useImportPreviewQuery(
  file: PickedFile,
  options: ImportOptions,
): UseQueryResult<ImportReport> {
  return useQuery({
    queryKey: ['importPreview', useId(), options],
    queryFn: () => uploadFile(file, {...options, preview: true}),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
}

export function useImportMutation(
  file: PickedFile,
): UseMutationResult<ImportReport, Error, ImportOptions> {
  return useMutation({
    mutationFn: options => uploadFile(file, {...options, preview: false}),
    onSuccess: () => void syncLibrary(),
  });
}

export function usePendingImportQuery(): UseQueryResult<PendingImport> {
  return useQuery({
    queryKey: ['pendingImport'],
    queryFn: () => fetchJson<PendingImport>('/imports/pending'),
    staleTime: 0,
    refetchInterval: ({state}) => (state.data?.pendingRowCount ? PENDING_POLL_INTERVAL_MS : false),
  });
}
