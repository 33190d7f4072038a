import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { GuidePage } from './GuidePage';
import { GUIDES } from './guides';

export function GuideScreen(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const guide = GUIDES.find((candidate) => candidate.id === id);
  if (!guide) return <NotFoundScreen />;
  // The key resets the scroll offset when a link changes the parameters of an open guide.
  return <GuidePage key={`${id}/${section}`} guide={guide} initialSectionId={section} />;
}
