import type { BadgeProps } from '@/components/ui/Badge';
import type { Jar } from '@/domain/schema';
import { isLowStock } from '@/domain/stock';

export function getJarBadge(jar: Jar): BadgeProps | undefined {
  if (jar.archived) return { tone: 'neutral', icon: 'archive-outline', text: 'Archived' };
  return isLowStock(jar) ? { tone: 'warning', icon: 'alert-circle', text: 'Low' } : undefined;
}
