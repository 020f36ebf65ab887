import type { Schemas } from '@klarzeit/common';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';

export type ImportKind = Schemas['ImportKind'];
export type ImportRow = Schemas['ImportRow'];

export const maxFileBytes = 5 * 2 ** 20;
const uploadTimeoutMs = 120_000;

function createUpload(kind: ImportKind, content: Blob) {
  const body = new FormData();
  body.append('file', content);
  return { path: { kind }, body, config: { timeout: uploadTimeoutMs } };
}

export function useImport(kind: ImportKind) {
  const preview = useMutation({
    async mutationFn(file: File) {
      // The copy is what gets imported, even if the file is edited after its preview.
      const content = new Blob([await file.arrayBuffer()]);
      const report = await api.post('/imports/{kind}/preview', createUpload(kind, content));
      return { fileName: file.name, content, report };
    },
  });
  const run = useApiMutation(`${kind}_changed`, (content: Blob) =>
    api.post('/imports/{kind}', createUpload(kind, content)),
  );
  return { preview, run };
}
