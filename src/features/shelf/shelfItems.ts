import type { Jar, Material } from '@/domain/schema';
import { isLowStock } from '@/domain/stock';

export const SHELF_FILTERS = [
  {
    value: 'all',
    label: 'All',
    includesJar: (jar: Jar) => !jar.archived,
    emptyState: {
      title: 'Every jar is archived',
      message: 'Add a new jar, or bring one back from Archived.',
    },
  },
  {
    value: 'low',
    label: 'Low',
    includesJar: isLowStock,
    emptyState: {
      title: 'Nothing is running low',
      message: 'A jar shows here when its stock falls to its low threshold.',
    },
  },
  {
    value: 'archived',
    label: 'Archived',
    includesJar: (jar: Jar) => jar.archived,
    emptyState: {
      title: 'No archived jars',
      message: 'Archive a jar you no longer use. Past repairs keep their costs.',
    },
  },
] as const;

const SHELF_GROUPS: { title: string; materials: Material[] }[] = [
  { title: 'Lacquer', materials: ['rawLacquer'] },
  { title: 'Metal powder', materials: ['gold', 'silver', 'tin'] },
  { title: 'Other', materials: ['other'] },
];

/** The jars by group, each group after its title. */
export function listShelfItems(jars: readonly Jar[]): (string | Jar)[] {
  return SHELF_GROUPS.flatMap(({ title, materials }) => {
    const groupJars = materials.flatMap((material) =>
      jars.filter((jar) => jar.material === material),
    );
    return groupJars.length === 0 ? [] : [title, ...groupJars];
  });
}
