import { formatDate } from '@/lib/dates';
import type { Recipe } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';

export function useUpdatedLabel({ updatedAt }: Recipe): string {
  const { locale } = useServices();
  return `Updated ${formatDate(updatedAt, locale.languageTag, new Date().getFullYear())}`;
}
