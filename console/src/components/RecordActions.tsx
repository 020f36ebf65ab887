import { Button } from '@mantine/core';
import { Plus, Upload } from 'lucide-react';
import { Link } from 'react-router';
import { useUrlState } from '../hooks/useUrlState';
import { SearchInput } from './SearchInput';

type RecordActionsProps = { newLabel: string; importLabel?: string; searchLabel?: string };

/** A list page's search (`?q=`), its link to `import`, and its button for a new record (`?new=1`). */
export function RecordActions({ newLabel, importLabel, searchLabel }: RecordActionsProps) {
  const [params, updateParams] = useUrlState({ q: '', new: '' });
  return (
    <>
      {searchLabel && (
        <SearchInput
          placeholder={searchLabel}
          value={params.q}
          onChange={q => updateParams({ q })}
          w={{ base: '100%', sm: 240 }}
        />
      )}
      {importLabel && (
        <Button component={Link} to="import" variant="default" leftSection={<Upload />}>
          {importLabel}
        </Button>
      )}
      <Button leftSection={<Plus />} onClick={() => updateParams({ new: '1' })}>
        {newLabel}
      </Button>
    </>
  );
}
