import type { ReactElement } from 'react';

import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import type { BadgeProps } from './speciesBadges';

export function SpeciesBadgeRow({ badges }: { badges: readonly BadgeProps[] }): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <BadgeRow>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </BadgeRow>
  );
}
