import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { QueryView } from '../../ui/query-view';
import { fetchItem } from './content-api';
import { ContentEditor } from './content-editor';
import type { EditableKind } from './content-kinds';

export function ContentPage({ kind }: { kind: EditableKind }): ReactNode {
  const { id = '' } = useParams();
  // A form must start from current data, so nothing stays cached.
  const query = useQuery({
    queryKey: ['content-item', kind, id],
    queryFn: () => fetchItem(kind, id),
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {(latest) => <ContentEditor key={`${kind}/${id}`} kind={kind} latest={latest} />}
    </QueryView>
  );
}
