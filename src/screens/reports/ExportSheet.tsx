import type { VisitFilters } from '../../services/api/types';

// PLACEHOLDER
export function ExportSheet(_props: {
  filters: VisitFilters;
  onClose(): void;
}) {
  return null;
}
